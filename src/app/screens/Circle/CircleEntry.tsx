/** The states that precede the Circle's tabs. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refreshCircle, useCircleStatus } from '../../../store/circleCache';
import { useIsOffline } from '../../../store/syncStore';
import { CIRCLE_MINIMUM_AGE } from '../../../utils/circle';
import { Badge, Button, EmptyState, HeroCard, Skeleton, Text } from '../../components';
import { HandleForm } from '../../components/HandleForm';
import { radii, sizes, spacing } from '../../styles/theme';
import { PrivacyCard } from './PrivacyCard';

export function LockedState({ reason }: { reason: 'underAge' | 'setupRequired' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-closed"
      tone="violet"
      title={t(`circle.locked.${reason}.title`, { age: CIRCLE_MINIMUM_AGE })}
      message={t(`circle.locked.${reason}.message`, { age: CIRCLE_MINIMUM_AGE })}
    >
      {reason === 'setupRequired' && (
        <Button
          label={t('circle.locked.openGuide')}
          onPress={() => navigation.navigate('Guides')}
        />
      )}
    </EmptyState>
  );
}

export function Introduction() {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard style={styles.hero}>
        <Badge label={t('circle.intro.badge')} />
        <Text role="heading" variant="headline" color="onHero">
          {t('circle.intro.title')}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {t('circle.intro.message')}
        </Text>
      </HeroCard>
      <HandleForm />
      <PrivacyCard />
    </>
  );
}

/** Shown until the first download succeeds. */
export function LoadingState() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { hasRefreshFailed } = useCircleStatus();
  const retry = useMutation({ mutationFn: refreshCircle });
  if (!isOffline && !hasRefreshFailed) {
    return (
      <>
        <Skeleton height={sizes.touchTarget} borderRadius={radii.pill} />
        <Skeleton height={280} />
        <Skeleton height={172} />
      </>
    );
  }
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone="neutral"
      title={t(isOffline ? 'circle.notLoaded.offlineTitle' : 'circle.notLoaded.errorTitle')}
      message={t(isOffline ? 'circle.notLoaded.offlineMessage' : 'common.errors.unexpected')}
    >
      <Button
        variant="tonal"
        label={t('common.actions.retry')}
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.sm } });
