import { useTranslation } from 'react-i18next';
import { useIsHistoryComplete } from '../../store/accountStore';
import { useIsOffline } from '../../store/syncStore';
import { Notice } from './Notice';

/** Renders nothing once the first download of the account is complete. */
export function HistoryDownloadNotice() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (useIsHistoryComplete()) return null;
  return isOffline ? (
    <Notice tone="offline" message={t('diary.download.offline')} />
  ) : (
    <Notice icon="cloud-download-outline" message={t('diary.download.active')} />
  );
}
