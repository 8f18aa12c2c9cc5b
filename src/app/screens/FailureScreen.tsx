import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Screen } from '../components';

interface FailureScreenProps {
  kind: 'startupError' | 'renderError';
  onRetry: () => void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="alert-circle"
        tone="neutral"
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
      >
        <Button label={t('common.actions.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
