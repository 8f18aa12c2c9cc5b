import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumberInput, parseNumber } from '../../../utils/numbers';
import {
  convertFromKilograms,
  convertToCentimeters,
  convertToFeetAndInches,
  convertToKilograms,
  getWeightRange,
  type WeightUnit,
} from '../../../utils/units';
import { FieldMessage, NumberField } from '../../components';
import { HeightUnitControl, WeightUnitControl } from '../../components/UnitControls';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../styles/theme';
import { type GuideFieldsProps, hasValidHeight, hasValidWeight } from './guideDraft';

// Each field keeps its own text and reports the metric value, so an untouched value never drifts.

function MetricHeightField({ draft, onChange, showsErrors }: GuideFieldsProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(
    draft.heightCm === null ? '' : formatNumberInput(draft.heightCm),
  );
  return (
    <NumberField
      label={t('guide.body.height')}
      suffix={t('common.units.cm')}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange({ heightCm: parseNumber(nextText) });
      }}
      error={showsErrors && !hasValidHeight(draft) ? t('guide.errors.heightMetric') : null}
    />
  );
}

function ImperialHeightFields({ draft, onChange, showsErrors }: GuideFieldsProps) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState(() => {
    if (draft.heightCm === null) return { feet: '', inches: '' };
    const { feet, inches } = convertToFeetAndInches(draft.heightCm);
    return { feet: String(feet), inches: formatNumberInput(inches) };
  });

  function updateTexts(nextTexts: typeof texts): void {
    setTexts(nextTexts);
    const feet = parseNumber(nextTexts.feet.trim() || '0');
    const inches = parseNumber(nextTexts.inches.trim() || '0');
    // "5.7" feet usually means 5 ft 7 in, so fractional feet are rejected, not converted.
    const isValid = feet !== null && Number.isInteger(feet) && inches !== null;
    onChange({ heightCm: isValid ? convertToCentimeters({ feet, inches }) : null });
  }

  return (
    <>
      <View style={styles.row}>
        <NumberField
          label={t('guide.body.feet')}
          suffix={t('common.units.ft')}
          inputMode="numeric"
          value={texts.feet}
          onChangeText={(feet) => updateTexts({ ...texts, feet })}
          style={styles.fill}
        />
        <NumberField
          label={t('guide.body.inches')}
          suffix={t('common.units.in')}
          value={texts.inches}
          onChangeText={(inches) => updateTexts({ ...texts, inches })}
          style={styles.fill}
        />
      </View>
      <FieldMessage
        error={showsErrors && !hasValidHeight(draft) ? t('guide.errors.heightImperial') : null}
      />
    </>
  );
}

function WeightField({
  draft,
  onChange,
  showsErrors,
  unit,
}: GuideFieldsProps & { unit: WeightUnit }) {
  const { t } = useTranslation();
  const [text, setText] = useState(
    draft.weightKg === null ? '' : formatNumberInput(convertFromKilograms(draft.weightKg, unit)),
  );
  const unitLabel = t(`common.units.${unit}`);
  return (
    <NumberField
      label={t('guide.body.weight')}
      suffix={unitLabel}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        const weight = parseNumber(nextText);
        onChange({ weightKg: weight === null ? null : convertToKilograms(weight, unit) });
      }}
      error={
        showsErrors && !hasValidWeight(draft)
          ? t('weight.form.errors.outOfRange', { ...getWeightRange(unit), unit: unitLabel })
          : null
      }
    />
  );
}

export function BodyFields(props: GuideFieldsProps) {
  const { heightUnit, weightUnit } = useUnits();
  return (
    <View style={styles.container}>
      <View style={styles.group}>
        <HeightUnitControl />
        {heightUnit === 'cm' ? (
          <MetricHeightField {...props} />
        ) : (
          <ImperialHeightFields {...props} />
        )}
      </View>
      <View style={styles.group}>
        <WeightUnitControl />
        <WeightField key={weightUnit} unit={weightUnit} {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl },
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
