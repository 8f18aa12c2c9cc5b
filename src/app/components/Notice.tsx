import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, radii, spacing } from '../styles/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'primaryText' },
  offline: { icon: 'cloud-offline-outline', color: 'textSecondary' },
  error: { icon: 'alert-circle-outline', color: 'error' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps) {
  const styles = useStyles();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, styles[tone]]}
    >
      <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View style={styles.content}>
        <Text variant="caption" color="text">
          {message}
        </Text>
        {action && <Button variant="link" isCompact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
  },
  content: { flex: 1, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginTop: -6,
    marginBottom: -spacing.md,
  },
  info: { backgroundColor: colors.primaryContainer },
  offline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  error: { backgroundColor: colors.errorContainer },
}));
