import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanId } from '../../../services/billing';
import { useProfile } from '../../../store/accountStore';
import { isSubscribed } from '../../../store/allowance';
import { logDraft } from '../../../store/mealActions';
import {
  purchasePlan,
  restorePurchases,
  submitMissedPurchases,
} from '../../../store/subscriptionStore';
import { Button, LegalLinks, Screen, showSnackbar, Text } from '../../components';
import { showSaveFailure } from '../../errorMessages';
import { playSaveHaptic } from '../../haptics';
import { useReturnToMeals } from '../../hooks/useReturnToMeals';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallBanner } from './PaywallBanner';
import { PlanPicker } from './PlanPicker';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { draft, manualEntryMealId } = route.params ?? {};
  const hasSubscription = isSubscribed(useProfile());
  const returnToMeals = useReturnToMeals();
  const billingRequest = useMutation({
    mutationFn: (request: PlanId | 'restore') =>
      request === 'restore' ? restorePurchases() : purchasePlan(request),
  });
  const isRestoreRequest = billingRequest.variables === 'restore';
  const isRestoring = billingRequest.isPending && isRestoreRequest;
  const isPurchasing = billingRequest.isPending && !isRestoreRequest;
  const requestRestore = () => billingRequest.mutate('restore');

  async function leaveAsSubscriber(): Promise<void> {
    if (draft) {
      await logDraft(draft);
      returnToMeals(draft);
    } else {
      navigation.goBack();
    }
    playSaveHaptic();
    showSnackbar(t(isRestoreRequest ? 'paywall.restored' : 'paywall.subscribed'));
  }

  // The profile decides, so an approved pending purchase continues just as an immediate one does.
  const isFocused = useIsFocused();
  const continueAfterPurchase = useEffectEvent(() => leaveAsSubscriber().catch(showSaveFailure));
  useEffect(() => {
    if (hasSubscription && isFocused) void continueAfterPurchase();
  }, [hasSubscription, isFocused]);

  // A renewal that the server has not seen yet must not look like an expiry.
  useEffect(() => void submitMissedPurchases(), []);

  return (
    <Screen banner={<PaywallBanner onClose={navigation.goBack} />}>
      <PlanPicker
        isPurchasing={isPurchasing}
        disabled={isRestoring || hasSubscription || billingRequest.data === 'pending'}
        onSubscribe={billingRequest.mutate}
      >
        <OutcomeNotice outcome={billingRequest.data} onRetryConfirmation={requestRestore} />
      </PlanPicker>
      <View style={styles.links}>
        <Button
          variant="link"
          isCompact
          label={t('paywall.restore')}
          isLoading={isRestoring}
          disabled={isPurchasing}
          onPress={requestRestore}
          style={styles.link}
        />
        {(draft || manualEntryMealId) && (
          <Button
            variant="link"
            isCompact
            label={t('paywall.enterManually')}
            disabled={isPurchasing}
            onPress={() =>
              navigation.replace(
                'ManualMeal',
                draft
                  ? { localDate: draft.localDate, slot: draft.slot, draft }
                  : { mealId: manualEntryMealId },
              )
            }
            style={styles.link}
          />
        )}
      </View>
      <View>
        <Text variant="footnote" align="center">
          {t('paywall.renewalTerms')} {t('common.legal.disclaimer')}
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.lg,
  },
  link: { paddingHorizontal: spacing.xs },
});
