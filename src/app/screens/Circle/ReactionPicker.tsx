import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Emoji } from '../../../api/circle';
import { useIsOffline } from '../../../store/syncStore';
import { Text, Touchable } from '../../components';
import { createStyles, radii, sizes, spacing } from '../../styles/theme';

const EMOJIS: Emoji[] = ['😋', '😍', '👏', '🙌', '💪', '🔥', '❤️', '🤩'];

interface ReactionPickerProps {
  value: Emoji | null;
  /** Pressing the selected emoji passes null. */
  onChange: (emoji: Emoji | null) => void;
}

export function ReactionPicker({ value, onChange }: ReactionPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <View
      role="radiogroup"
      aria-label={t('circle.reactions.picker')}
      style={[styles.grid, isOffline && styles.disabled]}
    >
      {EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          role="radio"
          aria-label={emoji}
          aria-checked={emoji === value}
          disabled={isOffline}
          onPress={() => onChange(emoji === value ? null : emoji)}
          style={[styles.option, emoji === value && styles.selected]}
        >
          <Text maxFontSizeMultiplier={1.3} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.45 },
  emoji: { fontSize: 22, lineHeight: 30 },
}));
