import { useTranslation } from 'react-i18next';
import { updatePreferences } from '../../store/accountStore';
import { showSaveFailure } from '../errorMessages';
import { useUnits } from '../hooks/useUnits';
import { SegmentedControl } from './SegmentedControl';

export function WeightUnitControl() {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('guide.body.weightUnit')}
      options={[
        { value: 'kg', label: t('common.units.kg') },
        { value: 'lb', label: t('common.units.lb') },
      ]}
      value={useUnits().weightUnit}
      onChange={(weightUnit) => updatePreferences({ weightUnit }).catch(showSaveFailure)}
    />
  );
}

export function HeightUnitControl() {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('guide.body.heightUnit')}
      options={[
        { value: 'cm', label: t('common.units.cm') },
        { value: 'ft', label: t('guide.body.feetAndInches') },
      ]}
      value={useUnits().heightUnit}
      onChange={(heightUnit) => updatePreferences({ heightUnit }).catch(showSaveFailure)}
    />
  );
}
