import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, Icon, Skeleton, Text } from '../../components';
import { spacing, useTheme } from '../../styles/theme';

export function PendingView({ state }: { state: 'estimating' | 'waiting' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Card role="status" aria-live="polite" style={styles.card}>
        {state === 'waiting' ? (
          <Icon name="cloud-offline-outline" size={32} color="textSecondary" />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        )}
        <View style={styles.labels}>
          <Text variant="heading">{t(`meals.states.${state}`)}</Text>
          <Text variant="caption">{t(`meals.detail.${state}Message`)}</Text>
        </View>
      </Card>
      {state === 'estimating' && <Skeleton height={120} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.screen },
  labels: { flex: 1, gap: 2 },
});
