import { useTranslation } from 'react-i18next';
import type { MealSlot } from '../../../api/types';
import { ChipGroup } from '../Chip';

const SLOTS: MealSlot[] = ['breakfast', 'lunch', 'dinner', 'snack'];

interface SlotPickerProps {
  value: MealSlot;
  onChange: (slot: MealSlot) => void;
}

export function SlotPicker(props: SlotPickerProps) {
  const { t } = useTranslation();
  const options = SLOTS.map((slot) => ({ value: slot, label: t(`common.slots.${slot}`) }));
  return <ChipGroup label={t('meals.slot')} options={options} {...props} />;
}
