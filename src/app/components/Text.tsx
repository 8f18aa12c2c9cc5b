import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, typography, useTheme } from '../styles/theme';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  caption: 'textSecondary',
  footnote: 'textSecondary',
  eyebrow: 'primaryText',
};

/** Display sizes are already large; at 200% one word would be wider than a phone. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  number: 1.3,
  title: 1.4,
  headline: 1.6,
};

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
