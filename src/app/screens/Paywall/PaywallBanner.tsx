import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, HeroBanner, Icon, IconButton, Text } from '../../components';
import { spacing } from '../../styles/theme';

const BENEFITS = ['everyMeal', 'protein', 'privacy'] as const;

export function PaywallBanner({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <HeroBanner style={styles.banner}>
      <View style={styles.topRow}>
        <Badge label={t('paywall.badge')} style={styles.badge} />
        <IconButton
          icon="close"
          variant="onHero"
          label={t('common.actions.close')}
          onPress={onClose}
        />
      </View>
      <Text role="heading" variant="title" color="onHero">
        {t('paywall.title')}
      </Text>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" color="highlight" size={20} />
          <Text color="onHero" style={styles.benefitText}>
            {t(`paywall.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </HeroBanner>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, marginBottom: spacing.md },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  badge: { alignSelf: 'center' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
