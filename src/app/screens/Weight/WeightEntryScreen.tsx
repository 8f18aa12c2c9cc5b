import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../../api/generated/limits';
import type { Schemas } from '../../../api/types';
import { updatePreferences } from '../../../store/accountStore';
import { createId } from '../../../store/mealActions';
import { useToday } from '../../../store/todayStore';
import { addWeight, deleteWeight, updateWeight } from '../../../store/weightStore';
import { formatNumberInput } from '../../../utils/numbers';
import { convertFromKilograms } from '../../../utils/units';
import {
  Button,
  ChipGroup,
  DateField,
  Notice,
  NumberField,
  Screen,
  showUndoSnackbar,
  StackHeader,
  TextField,
} from '../../components';
import { showSaveFailure } from '../../errorMessages';
import { playSaveHaptic } from '../../haptics';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUnits } from '../../hooks/useUnits';
import type { ScreenProps } from '../../navigation/types';
import { typography } from '../../styles/theme';
import { formatWeight } from './formatWeight';
import { parseWeight } from './parseWeight';

const WEIGHT_UNITS = ['kg', 'lb'] as const;

/** Edits `entry`, or adds a weight when there is none. */
export function WeightEntryScreen({ navigation, route }: ScreenProps<'WeightEntry'>) {
  const { entry, latestWeightKg } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const preferredUnit = useUnits().weightUnit;
  const [newEntryId] = useState(createId);
  const [unit, setUnit] = useState(preferredUnit);
  // Null until the user types, so that an untouched weight is not rounded through another unit.
  const [typedWeight, setTypedWeight] = useState<string | null>(entry ? null : '');
  const [weightError, setWeightError] = useState<string | null>(null);
  const [date, setDate] = useState(entry?.date ?? today);
  const [note, setNote] = useState(entry?.note ?? '');

  const allowLeaving = useDiscardGuard(
    Boolean(typedWeight) || note !== (entry?.note ?? '') || date !== (entry?.date ?? date),
  );

  const save = useMutation({
    mutationFn: async (values: Schemas['WeightValues']) => {
      if (unit !== preferredUnit) await updatePreferences({ weightUnit: unit });
      await (entry ? updateWeight(entry.id, values) : addWeight({ id: newEntryId, ...values }));
    },
    onSuccess: () => {
      playSaveHaptic();
      allowLeaving();
      if (entry) navigation.goBack();
      else navigation.popTo('Tabs', { screen: 'Weight', params: { addedEntryId: newEntryId } });
    },
  });

  const deletion = useMutation({
    mutationFn: deleteWeight,
    onSuccess: (undo) => {
      allowLeaving();
      navigation.goBack();
      showUndoSnackbar(t('weight.form.deleted'), () => undo().catch(showSaveFailure));
    },
  });
  const isSubmitted = [save, deletion].some(({ isPending, isSuccess }) => isPending || isSuccess);

  function submitForm(): void {
    if (isSubmitted) return;
    const weight = entry && typedWeight === null ? entry : parseWeight(typedWeight ?? '', unit);
    if ('error' in weight) setWeightError(weight.error);
    else save.mutate({ date, weightKg: weight.weightKg, note: note.trim() || null });
  }

  return (
    <Screen
      header={
        <StackHeader leading="close" title={t(entry ? 'weight.form.editTitle' : 'weight.add')} />
      }
      footer={
        <Button label={t('common.actions.save')} isLoading={save.isPending} onPress={submitForm} />
      }
    >
      {(save.isError || deletion.isError) && (
        <Notice tone="error" message={t('common.errors.notSaved')} />
      )}
      <NumberField
        label={t('weight.form.weight')}
        autoFocus={!entry}
        value={typedWeight ?? formatNumberInput(convertFromKilograms(entry?.weightKg ?? 0, unit))}
        onChangeText={(text) => {
          setTypedWeight(text);
          setWeightError(null);
        }}
        onSubmitEditing={submitForm}
        error={weightError}
        hint={
          latestWeightKg === undefined
            ? undefined
            : t('weight.form.latest', { weight: formatWeight(latestWeightKg, unit) })
        }
        maxFontSizeMultiplier={1.2}
        inputStyle={styles.weightInput}
        trailing={
          <ChipGroup
            label={t('weight.form.unit')}
            options={WEIGHT_UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
            value={unit}
            onChange={(selectedUnit) => {
              setUnit(selectedUnit);
              setWeightError(null);
            }}
          />
        }
      />
      <DateField label={t('weight.form.date')} value={date} onChange={setDate} maxDate={today} />
      <TextField
        label={t('weight.form.note')}
        value={note}
        onChangeText={setNote}
        multiline
        maxLength={limits.WeightValues.note.maxLength}
        inputStyle={styles.noteInput}
      />
      {entry && (
        <Button
          variant="subtle"
          icon="trash-outline"
          label={t('weight.form.delete')}
          disabled={isSubmitted}
          onPress={() => deletion.mutate(entry.id)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  weightInput: { fontFamily: typography.number.fontFamily, fontSize: 36, minHeight: 52 },
  noteInput: { ...typography.body, minHeight: 5 * typography.body.lineHeight },
});
