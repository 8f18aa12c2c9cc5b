import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconTile, Skeleton } from '../../components';
import { sizes, useTheme } from '../../styles/theme';
import { StatusCard } from './StatusCard';

const FOOD_LIST_HEIGHT = 120;

interface PendingViewProps {
  state: 'estimating' | 'waiting';
  hasUnsentChanges: boolean;
}

export function PendingView({ state, hasUnsentChanges }: PendingViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const phase = state === 'estimating' && hasUnsentChanges ? 'sending' : state;
  return (
    <>
      <StatusCard
        icon={
          state === 'waiting' ? (
            <IconTile icon="cloud-offline-outline" tone="neutral" size={sizes.touchTarget} />
          ) : (
            <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          )
        }
        title={t(`meals.states.${state}`)}
        message={t(`meals.detail.${phase}Message`)}
      />
      {state === 'estimating' && <Skeleton height={FOOD_LIST_HEIGHT} />}
    </>
  );
}
