import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseLocalDate, shiftLocalDate, type LocalDate } from '../../../utils/dates';
import { Text, Touchable } from '../../components';
import { createStyles, radii, sizes } from '../../styles/theme';
import { SwipeArea } from './SwipeArea';
import { DAYS_PER_WEEK, listWeekDates } from './week';

/** Seven labels share one line, whatever the text size. */
const MAX_FONT_SCALE = 1.25;

interface WeekStripProps {
  weekStart: LocalDate;
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ weekStart, selectedDate, today, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekDates = listWeekDates(weekStart);
  return (
    <SwipeArea
      canGoForward={!weekDates.includes(today)}
      onSwipe={(direction) => onSelect(shiftLocalDate(selectedDate, direction * DAYS_PER_WEEK))}
    >
      <View role="radiogroup" aria-label={t('diary.week')} style={styles.week}>
        {weekDates.map((date) => (
          <DayButton
            key={date}
            date={date}
            today={today}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </SwipeArea>
  );
}

interface DayButtonProps {
  date: LocalDate;
  today: LocalDate;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ date, today, isSelected, onPress }: DayButtonProps) {
  const styles = useStyles();
  const day = parseLocalDate(date);
  const isFuture = date > today;
  const accentColor = isSelected ? 'onInverse' : date === today ? 'primaryText' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={format(day, 'EEEE, MMMM d')}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected, isFuture && styles.future]}
    >
      <Text variant="footnote" color={accentColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format(day, 'EEE')}
      </Text>
      <Text variant="value" color={accentColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format(day, 'd')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // On a 320-point screen, the minimum width extends into the screen's margins.
  week: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  day: {
    width: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.thumbnail,
  },
  selected: { backgroundColor: colors.inverse },
  future: { opacity: 0.35 },
}));
