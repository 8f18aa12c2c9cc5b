import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { saveHandle, useProfile } from '../../store/accountStore';
import { parseHandle } from '../../utils/handles';
import { describeApiError } from '../errorMessages';
import { playSaveHaptic } from '../haptics';
import { Button } from './Button';
import { TextField } from './TextField';

interface HandleFormProps {
  autoFocus?: boolean;
  onSaved?: () => void;
}

/** The field and button with which a user chooses or changes their handle. */
export function HandleForm({ autoFocus, onSaved }: HandleFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(useProfile().handle ?? '');
  const [error, setError] = useState<string | null>(null);
  const save = useMutation({
    mutationFn: saveHandle,
    onSuccess: playSaveHaptic,
    onError: (failure) =>
      setError(
        getErrorCode(failure) === 'handle_taken'
          ? t('settings.handle.taken')
          : describeApiError(failure),
      ),
  });

  function submitHandle(): void {
    const handle = parseHandle(text);
    setError(handle ? null : t('settings.handle.invalid'));
    if (handle) save.mutate(handle, { onSuccess: onSaved });
  }

  return (
    <>
      <TextField
        label={t('settings.handle.label')}
        prefix="@"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        hint={t('settings.handle.hint')}
        error={error}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitHandle}
      />
      <Button label={t('common.actions.save')} isLoading={save.isPending} onPress={submitHandle} />
    </>
  );
}
