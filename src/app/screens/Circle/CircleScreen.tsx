import { useTranslation } from 'react-i18next';
import { Screen, SettingsButton, TabHeader } from '../../components';

export function CircleScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <TabHeader
          eyebrow={t('common.appName')}
          title={t('common.tabs.Circle')}
          action={<SettingsButton />}
        />
      }
    />
  );
}
