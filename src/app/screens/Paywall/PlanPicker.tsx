import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanId } from '../../../services/billing';
import { usePlans } from '../../../store/subscriptionStore';
import { Button, Notice, Skeleton } from '../../components';
import { playSelectionHaptic } from '../../haptics';
import { spacing } from '../../styles/theme';
import { PlanCard } from './PlanCard';

const PLAN_CARD_HEIGHT = 68;

interface PlanPickerProps extends PropsWithChildren {
  isPurchasing: boolean;
  disabled: boolean;
  onSubscribe: (planId: PlanId) => void;
}

/** `children` appear between the plans and the Subscribe button. */
export function PlanPicker({ isPurchasing, disabled, onSubscribe, children }: PlanPickerProps) {
  const { t } = useTranslation();
  const { data: plans = [], isFetching, refetch } = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const selectedPlan = plans.find(({ id }) => id === chosenPlanId) ?? plans.at(0);

  function selectPlan(planId: PlanId): void {
    if (isPurchasing) return;
    playSelectionHaptic();
    setChosenPlanId(planId);
  }

  return (
    <>
      {selectedPlan && (
        <View role="radiogroup" aria-label={t('paywall.planGroup')} style={styles.plans}>
          {plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              onPress={() => selectPlan(plan.id)}
            />
          ))}
        </View>
      )}
      {!selectedPlan && isFetching && (
        <>
          <Skeleton height={PLAN_CARD_HEIGHT} />
          <Skeleton height={PLAN_CARD_HEIGHT} />
        </>
      )}
      {!selectedPlan && !isFetching && (
        <Notice
          tone="offline"
          message={t('paywall.plansUnavailable')}
          action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
        />
      )}
      {children}
      <Button
        label={t(isPurchasing ? 'paywall.purchasing' : 'paywall.subscribe')}
        isLoading={isPurchasing}
        disabled={disabled || !selectedPlan}
        onPress={() => selectedPlan && onSubscribe(selectedPlan.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.md } });
