import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getServices } from '../../../services/registry';
import { useProfile } from '../../../store/accountStore';
import { isSubscribed } from '../../../store/allowance';
import { Badge, Button, HeroCard, Text } from '../../components';
import { spacing } from '../../styles/theme';

export function SubscriptionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const isPro = isSubscribed(profile);
  const plan = isPro ? 'pro' : 'free';

  function describeStatus(): string {
    if (profile.proExpiresAt) {
      const date = format(new Date(profile.proExpiresAt), 'PP');
      return t(isPro ? 'settings.subscription.activeUntil' : 'settings.subscription.ended', {
        date,
      });
    }
    return t(
      profile.freeEstimateUsed
        ? 'settings.subscription.freeUsed'
        : 'settings.subscription.freeAvailable',
    );
  }

  return (
    <HeroCard style={styles.card}>
      <Badge label={t(`settings.subscription.${plan}.badge`)} />
      <Text variant="headline" color="onHero">
        {t(`settings.subscription.${plan}.title`)}
      </Text>
      <Text variant="caption" color="onHeroSecondary">
        {describeStatus()}
      </Text>
      <Button
        isCompact
        label={t(`settings.subscription.${plan}.action`)}
        onPress={() =>
          isPro ? void openURL(getServices().billing.managementUrl) : navigation.navigate('Paywall')
        }
        style={styles.action}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
