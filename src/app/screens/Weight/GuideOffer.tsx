import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../../api/errors';
import type { Guide, Schemas } from '../../../api/types';
import { saveGuide, useGuide, useProfile } from '../../../store/accountStore';
import { useGuidePreview } from '../../../store/guidePreview';
import { useToday } from '../../../store/todayStore';
import { formatNumber } from '../../../utils/numbers';
import { Button, Card, showSnackbar, Text } from '../../components';
import { describeApiError } from '../../errorMessages';
import { playSaveHaptic } from '../../haptics';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../styles/theme';
import { formatWeight } from './formatWeight';

interface GuideOfferProps {
  weightKg: number;
  onClose: () => void;
}

/** Offers to base the calorie guide on `weightKg`. Renders nothing if it is off or already does. */
export function GuideOffer({ weightKg, onClose }: GuideOfferProps) {
  const guide = useGuide(useToday());
  const { birthDate } = useProfile();
  if (!guide?.enabled || !birthDate || guide.weightKg === weightKg) return null;
  const { enabled, sex, heightCm, activity, goalKgPerWeek } = guide;
  const inputs = { enabled, birthDate, sex, heightCm, weightKg, activity, goalKgPerWeek };
  return <GuideOfferCard guide={guide} inputs={inputs} onClose={onClose} />;
}

interface GuideOfferCardProps {
  guide: Guide;
  inputs: Schemas['GuideInputs'] & { weightKg: number };
  onClose: () => void;
}

function GuideOfferCard({ guide, inputs, onClose }: GuideOfferCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unit = useUnits().weightUnit;
  const weight = formatWeight(inputs.weightKg, unit);
  const preview = useGuidePreview(inputs);
  const update = useMutation({
    mutationFn: () => saveGuide(inputs),
    onSuccess: () => {
      playSaveHaptic();
      showSnackbar(t('weight.guideOffer.saved', { weight }));
      onClose();
    },
  });
  const isGoalRefused = getErrorCode(update.error ?? preview.error) === 'loss_goal_low_bmi';
  const previewKcal = preview.isPlaceholderData ? null : preview.data?.calorieGuide;
  const sentences = [
    t('weight.guideOffer.message', {
      kcal: formatNumber(guide.calorieGuide ?? 0),
      guideWeight: formatWeight(guide.weightKg ?? 0, unit),
    }),
    previewKcal && t('weight.guideOffer.preview', { weight, kcal: formatNumber(previewKcal) }),
    isGoalRefused && t('weight.guideOffer.needsReview'),
  ];

  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.labels}>
        <Text role="heading" variant="heading">
          {t('weight.guideOffer.title')}
        </Text>
        <Text color="textSecondary">{sentences.filter(Boolean).join(' ')}</Text>
      </View>
      {update.isError && !isGoalRefused && (
        <Text role="alert" variant="caption" color="error">
          {describeApiError(update.error)}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tonal"
          isLoading={update.isPending}
          label={t(`weight.guideOffer.${isGoalRefused ? 'openGuide' : 'accept'}`, { weight })}
          onPress={() => (isGoalRefused ? navigation.navigate('Guides') : update.mutate())}
        />
        <Button
          isCompact
          variant="neutral"
          label={t('weight.guideOffer.decline')}
          onPress={onClose}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  labels: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
