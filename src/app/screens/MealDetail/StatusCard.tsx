import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components';
import { spacing } from '../../styles/theme';

interface StatusCardProps {
  icon: ReactNode;
  title: string;
  message: string;
}

export function StatusCard({ icon, title, message }: StatusCardProps) {
  return (
    <Card role="status" aria-live="polite" style={styles.card}>
      <View style={styles.titleRow}>
        {icon}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
