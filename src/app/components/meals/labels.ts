import { format } from 'date-fns';
import type { Meal, Nutrients } from '../../../api/types';
import { i18n } from '../../../i18n';
import {
  formatShortDate,
  type LocalDate,
  parseLocalDate,
  shiftLocalDate,
} from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { checkUses24HourClock, formatWallClockTime } from '../../../utils/wallClock';

export function getMealTitle(meal: Pick<Meal, 'name' | 'text'>): string {
  return meal.name ?? meal.text ?? i18n.t('meals.photoMeal');
}

export function joinLabels(first: string, second: string): string {
  return i18n.t('meals.pair', { first, second });
}

/** "Lunch · 12:45", or only the slot for a meal without a time. */
export function formatSlotAndTime({ slot, localTime }: Pick<Meal, 'slot' | 'localTime'>): string {
  const slotLabel = i18n.t(`common.slots.${slot}`);
  if (localTime === null) return slotLabel;
  return joinLabels(slotLabel, formatWallClockTime(localTime, checkUses24HourClock()));
}

/** "Today", "Yesterday" or "Friday, Jan 8". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return i18n.t('common.today');
  if (date === shiftLocalDate(today, -1)) return i18n.t('common.yesterday');
  return `${format(parseLocalDate(date), 'EEEE')}, ${formatShortDate(date, today)}`;
}

export function formatWeekdayAndDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEE, MMM d');
}

export function formatNutrients(nutrients: Nutrients): Record<keyof Nutrients, string> {
  return {
    kcal: formatNumber(nutrients.kcal),
    proteinG: formatNumber(nutrients.proteinG),
    carbsG: formatNumber(nutrients.carbsG),
    fatG: formatNumber(nutrients.fatG),
    fiberG: formatNumber(nutrients.fiberG),
  };
}
