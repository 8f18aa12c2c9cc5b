import { View } from 'react-native';
import { type ColorName, useTheme } from '../styles/theme';
import { Icon, type IconName } from './Icon';

const TONES = {
  mint: { background: 'primaryContainer', foreground: 'primaryText' },
  blue: { background: 'infoContainer', foreground: 'infoText' },
  violet: { background: 'proteinContainer', foreground: 'protein' },
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  error: { background: 'errorContainer', foreground: 'error' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  iconSize?: number;
}

export function IconTile({
  icon,
  tone = 'mint',
  size = 56,
  iconSize = Math.max(18, size * 0.43),
}: IconTileProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.27,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}
