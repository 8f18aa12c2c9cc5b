import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Nutrients } from '../../../api/types';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../styles/theme';
import { NumberField } from '../TextField';
import { GRAM_NUTRIENTS } from './NutrientGrid';
import type { NutrientTexts } from './validation';

interface NutrientFieldsProps {
  texts: NutrientTexts;
  errors: NutrientTexts;
  onChange: (changedTexts: NutrientTexts) => void;
}

export function NutrientFields({ texts, errors, onChange }: NutrientFieldsProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const keys: (keyof Nutrients)[] = ['kcal', ...GRAM_NUTRIENTS];
  return (
    <View style={styles.grid}>
      {keys.map((key) => (
        <NumberField
          key={key}
          label={t(`common.nutrients.${key}`)}
          suffix={t(key === 'kcal' ? 'common.units.kcal' : 'common.units.g')}
          value={texts[key] ?? ''}
          error={errors[key]}
          onChangeText={(text) => onChange({ [key]: text })}
          style={key === 'kcal' || hasLargeText ? styles.fullCell : styles.halfCell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fullCell: { width: '100%' },
  halfCell: { flexGrow: 1, flexBasis: '40%' },
});
