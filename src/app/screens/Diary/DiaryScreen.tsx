import { useTranslation } from 'react-i18next';
import { Screen, SettingsButton, TabHeader } from '../../components';

export function DiaryScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <TabHeader
          eyebrow={t('common.appName')}
          title={t('common.tabs.Diary')}
          action={<SettingsButton />}
        />
      }
    />
  );
}
