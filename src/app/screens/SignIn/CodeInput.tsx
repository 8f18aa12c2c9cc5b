import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH, extractCode } from '../../../utils/signIn';
import { Text } from '../../components';
import { createStyles, radii, spacing, useTheme } from '../../styles/theme';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input over a box per digit, so that paste and autofill work. */
export function CodeInput({ code, onChange, isInvalid }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.focused,
            ]}
          >
            <Text variant="headline" align="center">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 62,
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
