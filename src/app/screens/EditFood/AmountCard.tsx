import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import type { Food } from '../../../api/types';
import { i18n } from '../../../i18n';
import { formatNumber } from '../../../utils/numbers';
import { formatUnit, isMetricUnit } from '../../../utils/portions';
import { Card, ChipGroup, FieldMessage, IconButton, Text } from '../../components';
import { joinLabels } from '../../components/meals/labels';
import { playSelectionHaptic } from '../../haptics';
import { createStyles, spacing, typography, useTheme } from '../../styles/theme';
import {
  changeUnit,
  type FoodDraft,
  getAmountText,
  type ResolvedDraft,
  stepDraftAmount,
  typeAmount,
} from './foodDraft';

const MAX_AMOUNT_LENGTH = 8;

interface AmountCardProps {
  food: Food;
  draft: FoodDraft;
  resolvedDraft: ResolvedDraft;
  amountError: string | null;
  onChange: (draft: FoodDraft) => void;
}

export function AmountCard({ food, draft, resolvedDraft, amountError, onChange }: AmountCardProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const unit = draft.unit ?? food.unit;
  const units = [...new Set([food.unit, ...food.units.map((option) => option.unit)])];

  function applyStep(direction: 1 | -1): void {
    playSelectionHaptic();
    onChange(stepDraftAmount(food, draft, direction));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          variant="neutral"
          icon="remove"
          label={t('meals.editFood.decrease')}
          onPress={() => applyStep(-1)}
        />
        <View style={styles.amount}>
          <TextInput
            aria-label={t('meals.editFood.amount')}
            // Household units are also typed as fractions, which the decimal pad cannot do.
            keyboardType={isMetricUnit(unit) ? 'decimal-pad' : 'numbers-and-punctuation'}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            autoCorrect={false}
            selectTextOnFocus
            selectionColor={colors.primary}
            maxLength={MAX_AMOUNT_LENGTH}
            maxFontSizeMultiplier={1.3}
            value={getAmountText(food, draft)}
            onChangeText={(text) => onChange(typeAmount(draft, text))}
            style={styles.input}
          />
        </View>
        <IconButton
          variant="neutral"
          icon="add"
          label={t('meals.editFood.increase')}
          onPress={() => applyStep(1)}
        />
      </View>
      <Text variant="caption" align="center" aria-live="polite" style={styles.caption}>
        {describePortion(unit, resolvedDraft)}
      </Text>
      <FieldMessage error={amountError} />
      {units.length > 1 && (
        <ChipGroup
          label={t('meals.editFood.unit')}
          options={units.map((value) => ({ value, label: value }))}
          value={unit}
          onChange={(value) => onChange(changeUnit(food, draft, value))}
        />
      )}
    </Card>
  );
}

/** Includes the calories, since the keyboard covers the numbers below while an amount is typed. */
function describePortion(unit: string, resolvedDraft: ResolvedDraft): string {
  const { amount, grams, kcal, status } = resolvedDraft.preview;
  if (resolvedDraft.amountError) return unit;
  const labels = [formatUnit(unit, amount)];
  if (grams !== null && unit !== 'g') {
    labels.push(i18n.t('meals.editFood.weight', { grams: formatNumber(grams) }));
  }
  if (status === 'ready') labels.push(i18n.t('meals.kcal', { value: formatNumber(kcal) }));
  return labels.reduce(joinLabels);
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { flex: 1 },
  caption: { marginTop: -spacing.sm },
  input: {
    fontFamily: typography.number.fontFamily,
    fontSize: typography.number.fontSize,
    width: '100%',
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
