import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  Pressable,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, fonts, radii, spacing, useTheme } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder, for a single field under a heading. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  prefix,
  suffix,
  trailing,
  style,
  inputStyle,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <View style={[styles.container, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <View style={styles.content}>
          {!isLabelHidden && (
            <Text aria-hidden variant="caption">
              {label}
            </Text>
          )}
          <View style={styles.inputRow}>
            {prefix ? (
              <Text variant="value" color="textSecondary">
                {prefix}
              </Text>
            ) : null}
            <TextInput
              ref={inputRef}
              aria-label={label}
              placeholder={isLabelHidden ? label : undefined}
              placeholderTextColor={colors.textSecondary}
              selectionColor={colors.primary}
              keyboardAppearance={isDark ? 'dark' : 'light'}
              maxFontSizeMultiplier={2}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[
                styles.input,
                !inputProps.value && styles.empty,
                inputProps.multiline && styles.multiline,
                inputStyle,
              ]}
              {...inputProps}
            />
            {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
          </View>
        </View>
        {trailing}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

/** Holds text, so that "0." survives typing; read the value with `parseNumber`. */
export function NumberField(props: TextFieldProps) {
  // Selection on focus can run late, and in an empty field it would then select the first digit.
  const [hadTextOnFocus, setHadTextOnFocus] = useState<boolean | null>(null);
  const hasText = Boolean(props.value);
  return (
    <TextField
      inputMode="decimal"
      maxLength={12}
      selectTextOnFocus={hadTextOnFocus ?? hasText}
      {...props}
      onFocus={(event) => {
        setHadTextOnFocus(hasText);
        props.onFocus?.(event);
      }}
      onBlur={(event) => {
        setHadTextOnFocus(null);
        props.onBlur?.(event);
      }}
    />
  );
}

export function FieldMessage({ error, hint }: Pick<TextFieldProps, 'error' | 'hint'>) {
  const styles = useStyles();
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" variant="caption" color="error" style={styles.message}>
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { gap: 6 },
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  content: { flex: 1, paddingVertical: 10 },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 26,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  empty: { fontFamily: fonts.medium, fontSize: 16 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  message: { paddingHorizontal: spacing.lg },
}));
