import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../../api/errors';
import { requestCode, useSessionStore } from '../../../store/sessionStore';
import { parseEmail } from '../../../utils/signIn';
import { Button, LegalLinks, Notice, Screen, Text, TextField } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../styles/theme';
import { describeCodeRequestError } from './signInErrors';
import { WelcomeBanner } from './WelcomeBanner';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const expiredEmail = useSessionStore((session) => session.expiredEmail);
  const [emailText, setEmailText] = useState(expiredEmail ?? '');
  const [isMalformed, setIsMalformed] = useState(false);
  const request = useMutation({
    mutationFn: (email: string) => requestCode(email),
    onSuccess: (_, email) => navigation.navigate('Code', { email }),
  });
  const errorCode = getErrorCode(request.error);
  const isEmailInvalid = isMalformed || errorCode === 'invalid_input';

  function submitEmail(): void {
    const email = parseEmail(emailText);
    setIsMalformed(email === null);
    if (email && !request.isPending) request.mutate(email);
  }

  return (
    <Screen
      banner={<WelcomeBanner />}
      keyboardOffset={2 * sizes.button}
      contentStyle={styles.content}
    >
      <View>
        <Text role="heading" variant="heading">
          {t('auth.welcome.title')}
        </Text>
        <Text variant="caption">
          {t(expiredEmail ? 'auth.welcome.expired' : 'auth.welcome.subtitle')}
        </Text>
      </View>
      <TextField
        label={t('auth.welcome.email')}
        isLabelHidden
        icon="mail-outline"
        value={emailText}
        onChangeText={(text) => {
          setEmailText(text);
          setIsMalformed(false);
          if (request.isError) request.reset();
        }}
        error={isEmailInvalid ? t('auth.errors.emailInvalid') : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      {request.isError && !isEmailInvalid && (
        <Notice
          tone="error"
          message={describeCodeRequestError(request.error)}
          action={
            errorCode === 'rate_limited'
              ? {
                  label: t('auth.errors.haveCode'),
                  onPress: () => navigation.navigate('Code', { email: request.variables }),
                }
              : { label: t('common.actions.retry'), onPress: submitEmail }
          }
        />
      )}
      <Button
        label={t(request.isPending ? 'auth.sending' : 'auth.welcome.send')}
        isLoading={request.isPending}
        onPress={submitEmail}
      />
      <View style={styles.legal}>
        <Text variant="footnote" align="center">
          {t('common.legal.estimates')}
        </Text>
        <LegalLinks includesSources />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  legal: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.md },
});
