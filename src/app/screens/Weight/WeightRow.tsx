import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { discardRejectedChange, retryRejectedChange, useIsOffline } from '../../../store/syncStore';
import { useToday } from '../../../store/todayStore';
import type { LocalWeight } from '../../../store/weightStore';
import type { WeightUnit } from '../../../utils/units';
import { Button, Divider, Icon, Text, Touchable } from '../../components';
import { formatDay } from '../../components/meals';
import { showSaveFailure } from '../../errorMessages';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStyles, radii, spacing } from '../../styles/theme';
import { formatWeight } from './formatWeight';

interface WeightRowProps {
  entry: LocalWeight;
  unit: WeightUnit;
  /** The rows of a virtualized list draw one card together. */
  isFirst: boolean;
  isLast: boolean;
}

export const WeightRow = memo(function WeightRow({ entry, unit, isFirst, isLast }: WeightRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const isRejected = entry.rejectionCode !== null;
  const isWaiting = useIsOffline() && entry.hasUnsentChanges && !isRejected;
  const hasLargeText = useHasLargeText();
  const weightText = <Text variant="bodyStrong">{formatWeight(entry.weightKg, unit)}</Text>;

  return (
    <View style={[styles.container, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {/* A further edit would wait behind the rejected one, so that is resolved first. */}
      <Touchable
        testID="weight-row"
        disabled={isRejected}
        onPress={() => navigation.navigate('WeightEntry', { entry })}
        style={styles.row}
      >
        <View style={styles.labels}>
          <Text variant="bodyStrong">{formatDay(entry.date, today)}</Text>
          {hasLargeText && weightText}
          {entry.note ? (
            <Text variant="caption" numberOfLines={2}>
              {entry.note}
            </Text>
          ) : null}
          {isWaiting && <Text variant="caption">{t('meals.states.waiting')}</Text>}
        </View>
        {!hasLargeText && weightText}
        {isRejected ? (
          <Icon name="alert-circle-outline" size={16} color="error" />
        ) : (
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        )}
      </Touchable>
      {isRejected && <RejectionActions entryId={entry.id} />}
    </View>
  );
});

function RejectionActions({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.rejection}>
      <Text role="alert" variant="caption" color="error">
        {t('weight.row.rejected')}
      </Text>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tonal"
          label={t('common.actions.retry')}
          onPress={() => retryRejectedChange(entryId).catch(showSaveFailure)}
        />
        <Button
          isCompact
          variant="neutral"
          label={t('weight.row.discard')}
          onPress={() => discardRejectedChange(entryId).catch(showSaveFailure)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, paddingTop: 2 },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    paddingBottom: 2,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  rejection: { gap: spacing.sm, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
