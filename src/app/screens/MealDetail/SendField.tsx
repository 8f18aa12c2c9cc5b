import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, TextField } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../styles/theme';

interface SendFieldProps {
  label: string;
  sendLabel: string;
  initialText?: string;
  autoFocus?: boolean;
  maxLength?: number;
  /** Returns the error message, or null. */
  validate?: (text: string) => string | null;
  onSend: (text: string) => void;
}

/** A one-line field with a send button. */
export function SendField({
  label,
  sendLabel,
  initialText = '',
  validate,
  onSend,
  ...inputProps
}: SendFieldProps) {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isBlank = text.trim() === '';
  const error = validate?.(text);
  useDiscardGuard(!isBlank && text !== initialText);

  function sendText(): void {
    setHasSubmitted(true);
    if (!isBlank && !error) onSend(text.trim());
  }

  return (
    <TextField
      isLabelHidden
      label={label}
      returnKeyType="send"
      value={text}
      onChangeText={setText}
      onSubmitEditing={sendText}
      error={hasSubmitted ? error : null}
      trailing={
        <IconButton
          icon="arrow-up"
          variant={isBlank ? 'neutral' : 'primary'}
          label={sendLabel}
          disabled={isBlank}
          onPress={sendText}
          style={styles.sendButton}
        />
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ sendButton: { marginRight: -spacing.sm } });
