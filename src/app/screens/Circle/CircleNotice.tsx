import { useTranslation } from 'react-i18next';
import { refreshCircle, useCircleStatus } from '../../../store/circleCache';
import { useIsOffline } from '../../../store/syncStore';
import { Notice } from '../../components';

/** Says so when the cached Circle may be out of date. */
export function CircleNotice() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { hasRefreshFailed } = useCircleStatus();
  if (isOffline) return <Notice tone="offline" message={t('circle.offline')} />;
  if (!hasRefreshFailed) return null;
  return (
    <Notice
      tone="error"
      message={t('circle.refreshFailed')}
      action={{ label: t('common.actions.retry'), onPress: () => void refreshCircle() }}
    />
  );
}
