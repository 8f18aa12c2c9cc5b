import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Guide } from '../../../api/types';
import { useGuidePreview } from '../../../store/guidePreview';
import { formatNumber } from '../../../utils/numbers';
import { EmptyState, Notice, Screen, Skeleton, StackHeader } from '../../components';
import { describeApiError } from '../../errorMessages';
import {
  convertToInputs,
  findInvalidSection,
  getEffectiveGoal,
  getLossRestriction,
  type GuideDraft,
  type GuideSection,
  isGuideEnabled,
} from './guideDraft';
import { GuideMathCard } from './GuideMathCard';
import { GuideSwitch } from './GuideSwitch';
import { GuideTargetsCard } from './GuideTargetsCard';
import { InputRows } from './InputRows';
import { SaveFooter } from './SaveFooter';
import { SectionSheet } from './SectionSheet';

const TARGETS_CARD_HEIGHT = 153;

interface GuideReviewProps {
  draft: GuideDraft;
  onChange: (changes: Partial<GuideDraft>) => void;
  /** The saved guide while `draft` equals it; shown until the preview arrives, and offline. */
  savedGuide?: Guide;
  onSaved?: () => void;
}

export function GuideReview({ draft, onChange, savedGuide, onSaved }: GuideReviewProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ section: GuideSection; showsErrors: boolean } | null>(null);
  const isEnabled = isGuideEnabled(draft);
  const inputs = isEnabled ? convertToInputs(draft) : null;
  const preview = useGuidePreview(inputs);
  const result = inputs ? preview.data : undefined;
  const targets = result ?? (inputs ? savedGuide : undefined);
  const lossRestriction = getEffectiveGoal(draft) === draft.goal ? null : getLossRestriction(draft);

  function openInvalidSection(): void {
    const section = findInvalidSection(draft);
    if (section) setSheet({ section, showsErrors: true });
  }

  return (
    <Screen
      header={<StackHeader title={t('guide.title')} />}
      footer={<SaveFooter draft={draft} onInvalid={openInvalidSection} onSaved={onSaved} />}
    >
      <GuideSwitch draft={draft} onChange={onChange} />
      {!isEnabled && (
        <EmptyState
          icon="leaf"
          title={t('guide.result.offTitle')}
          message={t('guide.result.offMessage')}
        />
      )}
      {isEnabled && !inputs && <Notice message={t('guide.result.incomplete')} />}
      {targets ? (
        <GuideTargetsCard targets={targets} />
      ) : (
        preview.isLoading && <Skeleton height={TARGETS_CARD_HEIGHT} />
      )}
      {preview.isError && (
        <Notice
          tone="offline"
          message={describeApiError(preview.error)}
          action={{ label: t('common.actions.retry'), onPress: () => void preview.refetch() }}
        />
      )}
      {result?.steps?.floorApplied && (
        <Notice
          message={t(
            result.steps.goalAdjustmentKcal < 0
              ? 'guide.result.floorWithLoss'
              : 'guide.result.floor',
            { kcal: formatNumber(result.calorieGuide ?? 0) },
          )}
        />
      )}
      {inputs && lossRestriction && (
        <Notice message={t(`guide.lossRestriction.${lossRestriction}`)} />
      )}
      <InputRows draft={draft} onSelect={(section) => setSheet({ section, showsErrors: false })} />
      <GuideMathCard
        calculation={
          result?.steps && result.activityFactor
            ? { steps: result.steps, activityFactor: result.activityFactor }
            : null
        }
      />
      {sheet && (
        <SectionSheet {...sheet} draft={draft} onChange={onChange} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
