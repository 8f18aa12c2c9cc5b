import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestCode } from '../../../store/sessionStore';
import { Button, Notice, Text } from '../../components';
import { spacing } from '../../styles/theme';
import { describeCodeRequestError } from './signInErrors';

const RESEND_DELAY_SECONDS = 30;

/** Compares clock times, since timers pause while the user is in their mail app. */
function useCountdown(): [remainingSeconds: number, restart: () => void] {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const isRunning = elapsedSeconds < RESEND_DELAY_SECONDS;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return [isRunning ? RESEND_DELAY_SECONDS - elapsedSeconds : 0, () => setStartTime(Date.now())];
}

export function ResendButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation();
  const [remainingSeconds, restartCountdown] = useCountdown();
  const request = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => {
      restartCountdown();
      onResent();
    },
  });

  return (
    <>
      {request.isError && <Notice tone="error" message={describeCodeRequestError(request.error)} />}
      {request.isSuccess && <Notice icon="mail-outline" message={t('auth.code.resent')} />}
      {remainingSeconds > 0 ? (
        <Text color="textSecondary" align="center" style={styles.countdown}>
          {t('auth.code.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="link"
          label={t(request.isPending ? 'auth.sending' : 'auth.code.resend')}
          isLoading={request.isPending}
          onPress={() => request.mutate()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.md } });
