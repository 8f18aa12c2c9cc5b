import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealSlot } from '../../../api/types';
import { updateMeal } from '../../../store/mealActions';
import type { LocalMeal } from '../../../store/mealQueries';
import { useToday } from '../../../store/todayStore';
import { getDefaultSlot, type LocalDate } from '../../../utils/dates';
import {
  ActionSheet,
  DatePicker,
  IconButton,
  Sheet,
  type SheetAction,
  showSnackbar,
} from '../../components';
import { formatDay, getMealTitle } from '../../components/meals';
import { copyMealWithUndo, deleteMealWithUndo, saveChange } from '../../components/meals/saving';
import { SlotPicker } from '../../components/meals/SlotPicker';
import { RenameSheet } from './RenameSheet';

/** The header's "more" button and the sheets that it opens. */
export function MealMenu({ meal }: { meal: LocalMeal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'actions' | 'name' | 'slot' | 'date' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isHidden = meal.hiddenFromCircle;

  function changeSlot(slot: MealSlot): void {
    closeSheet();
    if (slot !== meal.slot) void saveChange(updateMeal(meal.id, { slot }));
  }

  async function changeDate(localDate: LocalDate): Promise<void> {
    if (localDate === meal.localDate) return;
    if (await saveChange(updateMeal(meal.id, { localDate }))) {
      showSnackbar(t('meals.menu.moved', { day: formatDay(localDate, today) }));
    }
  }

  async function deleteAndClose(): Promise<void> {
    if (await deleteMealWithUndo(meal.id)) navigation.goBack();
  }

  const readyActions: SheetAction[] = [
    { icon: 'pencil', label: t('meals.menu.rename'), onPress: () => setOpenSheet('name') },
    {
      icon: 'repeat',
      label: t('meals.menu.logAgain'),
      onPress: () => copyMealWithUndo(meal, { slot: getDefaultSlot(new Date()) }),
    },
  ];
  const actions: SheetAction[] = [
    ...(meal.status === 'ready' && meal.foods.length > 0 ? readyActions : []),
    {
      icon: 'time-outline',
      label: t('meals.menu.changeSlot'),
      description: t(`common.slots.${meal.slot}`),
      onPress: () => setOpenSheet('slot'),
    },
    {
      icon: 'calendar-outline',
      label: t('meals.menu.changeDate'),
      description: formatDay(meal.localDate, today),
      onPress: () => setOpenSheet('date'),
    },
    {
      icon: isHidden ? 'eye-outline' : 'eye-off-outline',
      label: t(isHidden ? 'meals.menu.show' : 'meals.menu.hide'),
      onPress: () => saveChange(updateMeal(meal.id, { hiddenFromCircle: !isHidden })),
    },
    {
      icon: 'trash-outline',
      label: t('meals.menu.delete'),
      isDestructive: true,
      onPress: deleteAndClose,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        onDismiss={closeSheet}
        title={getMealTitle(meal)}
        actions={actions}
      />
      <RenameSheet meal={meal} isVisible={openSheet === 'name'} onDismiss={closeSheet} />
      <Sheet
        isVisible={openSheet === 'slot'}
        onDismiss={closeSheet}
        title={t('meals.menu.changeSlot')}
      >
        <SlotPicker value={meal.slot} onChange={changeSlot} />
      </Sheet>
      <DatePicker
        isVisible={openSheet === 'date'}
        onDismiss={closeSheet}
        label={t('meals.menu.changeDate')}
        value={meal.localDate}
        maxDate={today}
        onChange={changeDate}
      />
    </>
  );
}
