import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { spacing } from '../../styles/theme';

interface SectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

export function Section({ title, hint, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.xs } });
