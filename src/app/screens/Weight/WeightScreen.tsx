import { useTranslation } from 'react-i18next';
import { Screen, SettingsButton, TabHeader } from '../../components';

export function WeightScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <TabHeader
          eyebrow={t('common.appName')}
          title={t('common.tabs.Weight')}
          action={<SettingsButton />}
        />
      }
    />
  );
}
