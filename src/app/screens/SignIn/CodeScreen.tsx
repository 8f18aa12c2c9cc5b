import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { signInWithCode } from '../../../store/sessionStore';
import { CODE_LENGTH } from '../../../utils/signIn';
import {
  Button,
  FieldMessage,
  IconTile,
  Notice,
  Screen,
  StackHeader,
  Text,
} from '../../components';
import { describeApiError } from '../../errorMessages';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { describeRejectedCode } from './signInErrors';

function CodeForm({ email, code: linkedCode }: ScreenProps<'Code'>['route']['params']) {
  const { t } = useTranslation();
  const [code, setCode] = useState(linkedCode ?? '');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const {
    mutate: verifyCode,
    error,
    isPending,
    reset: resetVerification,
  } = useMutation({
    mutationFn: (submittedCode: string) => signInWithCode(email, submittedCode),
    onError: (failure) => {
      if (describeRejectedCode(failure)) setCode('');
    },
  });
  const isComplete = code.length === CODE_LENGTH;
  const codeError = isIncomplete ? t('auth.errors.codeIncomplete') : describeRejectedCode(error);

  useEffect(() => {
    if (isComplete) verifyCode(code);
  }, [code, isComplete, verifyCode]);

  function changeCode(nextCode: string): void {
    if (isPending) return;
    resetVerification();
    setIsIncomplete(false);
    setCode(nextCode);
  }

  function submitCode(): void {
    if (isComplete) verifyCode(code);
    else setIsIncomplete(true);
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={<Button label={t('auth.code.submit')} isLoading={isPending} onPress={submitCode} />}
    >
      <View style={styles.introduction}>
        <IconTile icon="mail-unread" />
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        <Text color="textSecondary">
          {t('auth.code.instructions')} <Text variant="bodyStrong">{email}</Text>
        </Text>
      </View>
      <CodeInput code={code} onChange={changeCode} isInvalid={codeError !== null} />
      <FieldMessage error={codeError} hint={t('auth.code.hint')} />
      {error && !codeError && (
        <Notice
          tone="error"
          message={describeApiError(error)}
          action={{ label: t('common.actions.retry'), onPress: submitCode }}
        />
      )}
      <ResendButton email={email} onResent={() => changeCode('')} />
    </Screen>
  );
}

export function CodeScreen({ route: { params } }: ScreenProps<'Code'>) {
  // An emailed link replaces the parameters of the open screen; the key then resets the form.
  return <CodeForm key={`${params.email} ${params.code}`} {...params} />;
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginVertical: spacing.md },
});
