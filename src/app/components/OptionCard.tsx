import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../styles/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
  icon?: IconName;
  iconSize?: number;
  tone?: Tone;
  isLarge?: boolean;
  /** When defined, the card is a radio button. */
  isSelected?: boolean;
  trailing?: ReactNode;
}

export function OptionCard({
  title,
  subtitle,
  onPress,
  icon,
  iconSize,
  tone,
  isLarge = false,
  isSelected,
  trailing,
}: OptionCardProps) {
  const styles = useStyles();
  const isRadio = isSelected !== undefined;
  return (
    <Card
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {isRadio && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primaryText' : 'textSecondary'}
          size={24}
        />
      )}
      {icon && <IconTile icon={icon} tone={tone} size={isLarge ? 56 : 46} iconSize={iconSize} />}
      <View style={styles.labels}>
        <Text variant={isLarge ? 'heading' : 'bodyStrong'}>{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
      {!isRadio && !trailing && <Icon name="arrow-forward" size={18} color="primaryText" />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  labels: { flex: 1 },
}));
