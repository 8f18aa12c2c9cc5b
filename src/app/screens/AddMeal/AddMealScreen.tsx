import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../components';

export function AddMealScreen() {
  const { t } = useTranslation();
  return <Screen header={<StackHeader leading="close" title={t('common.tabs.addMeal')} />} />;
}
