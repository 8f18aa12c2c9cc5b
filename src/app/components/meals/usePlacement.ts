import { useState } from 'react';
import type { MealSlot } from '../../../api/types';
import { i18n } from '../../../i18n';
import type { MealPlacement } from '../../../store/mealActions';
import { useToday } from '../../../store/todayStore';
import { getDefaultSlot } from '../../../utils/dates';
import { formatDay, joinLabels } from './labels';

interface PlacementState {
  placement: MealPlacement;
  /** "Lunch · Today". */
  placementLabel: string;
  isPastDay: boolean;
  setSlot: (slot: MealSlot) => void;
}

/** The date and slot of a new meal, from route parameters. The slot defaults from the clock. */
export function usePlacement({ localDate, slot }: Partial<MealPlacement> = {}): PlacementState {
  const today = useToday();
  const [selectedSlot, setSlot] = useState(() => slot ?? getDefaultSlot(new Date()));
  const date = localDate ?? today;
  return {
    placement: { localDate, slot: selectedSlot },
    placementLabel: joinLabels(i18n.t(`common.slots.${selectedSlot}`), formatDay(date, today)),
    isPastDay: date !== today,
    setSlot,
  };
}
