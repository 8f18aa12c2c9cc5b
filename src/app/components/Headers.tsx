import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ eyebrow, title, action }: HeaderProps & { eyebrow: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Text variant="eyebrow">{eyebrow}</Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

interface StackHeaderProps extends Partial<HeaderProps> {
  /** `close` for a modal screen. */
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
}

export function StackHeader({ title, action, leading = 'back', onLeadingPress }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.slot}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.actions.${leading}`)}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View style={styles.fill}>
        {title ? (
          <Text role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.slot}>{action}</View>
    </View>
  );
}

export function SectionHeader({ title, action }: HeaderProps) {
  return (
    <View style={[styles.row, styles.section]}>
      <Text role="heading" variant="heading" style={styles.fill}>
        {title}
      </Text>
      {action}
    </View>
  );
}

export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label={t('common.actions.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  slot: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  section: { marginTop: spacing.xs },
});
