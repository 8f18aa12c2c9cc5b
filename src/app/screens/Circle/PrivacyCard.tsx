import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon, Text } from '../../components';
import { spacing } from '../../styles/theme';

const SHARED_ITEMS = ['meals', 'handle'] as const;
const PRIVATE_ITEMS = ['past', 'body', 'identity'] as const;

function PrivacySection(props: { title: string; items: string[]; isShared?: boolean }) {
  const { title, items, isShared } = props;
  const color = isShared ? 'primaryText' : 'textSecondary';
  return (
    <View style={styles.section}>
      <Text role="heading" variant="eyebrow" color={color}>
        {title}
      </Text>
      {items.map((item) => (
        <View key={item} style={styles.row}>
          <Icon name={isShared ? 'checkmark-circle' : 'lock-closed'} size={18} color={color} />
          <Text variant="caption" color="text" style={styles.label}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** States the allowlist in backend/app/schemas/circle.py in the user's words. */
export function PrivacyCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <PrivacySection
        isShared
        title={t('circle.privacy.sharedTitle')}
        items={SHARED_ITEMS.map((item) => t(`circle.privacy.shared.${item}`))}
      />
      <Divider />
      <PrivacySection
        title={t('circle.privacy.privateTitle')}
        items={PRIVATE_ITEMS.map((item) => t(`circle.privacy.private.${item}`))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
