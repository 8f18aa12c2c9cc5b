import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Plan } from '../../../services/billing';
import { OptionCard, Text } from '../../components';

const MONTHS_PER_YEAR = 12;

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  onPress: () => void;
}

function formatMonthlyShare({ price, currencyCode }: Plan): string {
  return (price / MONTHS_PER_YEAR).toLocaleString(undefined, {
    style: 'currency',
    currency: currencyCode,
    currencyDisplay: 'narrowSymbol',
  });
}

export function PlanCard({ plan, isSelected, onPress }: PlanCardProps) {
  const { t } = useTranslation();

  return (
    <OptionCard
      title={t(`paywall.plans.${plan.id}.name`)}
      subtitle={
        plan.id === 'yearly'
          ? t('paywall.plans.yearly.detail', { monthlyPrice: formatMonthlyShare(plan) })
          : t('paywall.plans.monthly.detail')
      }
      isSelected={isSelected}
      onPress={onPress}
      trailing={
        <Text variant="value" align="right" style={styles.price}>
          {t(`paywall.plans.${plan.id}.price`, { price: plan.displayPrice })}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ price: { maxWidth: '50%' } });
