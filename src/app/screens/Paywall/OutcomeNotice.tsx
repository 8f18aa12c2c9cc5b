import { useTranslation } from 'react-i18next';
import type { BillingOutcome } from '../../../store/subscriptionStore';
import { Notice } from '../../components';

const TONES = {
  cancelled: 'info',
  pending: 'info',
  nothingToRestore: 'info',
  unconfirmed: 'offline',
  refused: 'error',
  inactive: 'error',
  otherAccount: 'error',
  restoreFailed: 'error',
} as const;

interface OutcomeNoticeProps {
  outcome: BillingOutcome | undefined;
  onRetryConfirmation: () => void;
}

export function OutcomeNotice({ outcome, onRetryConfirmation }: OutcomeNoticeProps) {
  const { t } = useTranslation();
  if (outcome === undefined || outcome === 'active') return null;
  const retryAction = { label: t('common.actions.retry'), onPress: onRetryConfirmation };
  return (
    <Notice
      tone={TONES[outcome]}
      message={t(`paywall.outcomes.${outcome}`)}
      action={outcome === 'unconfirmed' ? retryAction : undefined}
    />
  );
}
