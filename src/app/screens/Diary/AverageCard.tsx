import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../store/todayStore';
import { formatShortDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { Card, Divider, SectionHeader, Text } from '../../components';
import { NutrientGrid } from '../../components/meals';
import { spacing } from '../../styles/theme';
import type { DailyAverage } from './average';

export function AverageCard({ average }: { average: DailyAverage }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SectionHeader title={t('diary.average.title')} />
      <Card testID="daily-average" style={styles.card}>
        <View accessible>
          <Text variant="headline">
            {formatNumber(average.nutrients.kcal)}
            <Text color="textSecondary" style={styles.unit}>
              {` ${t('diary.average.perDay')}`}
            </Text>
          </Text>
          <Text variant="caption">
            {t('diary.average.period', {
              from: formatShortDate(average.from, today),
              to: formatShortDate(average.to, today),
            })}
          </Text>
        </View>
        <Divider />
        <NutrientGrid nutrients={average.nutrients} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  unit: { letterSpacing: 0 },
});
