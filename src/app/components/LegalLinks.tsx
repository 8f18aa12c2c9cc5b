import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getServices } from '../../services/registry';
import { spacing } from '../styles/theme';
import { Button } from './Button';
import { SourcesButton } from './SourcesButton';

export function openLegalPage(page: 'terms' | 'privacy' | 'support'): void {
  void openURL(`${getServices().apiUrl}/${page}`);
}

export function LegalLinks({ includesSources = false }: { includesSources?: boolean }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Button
        variant="subtle"
        isCompact
        label={t('common.legal.terms')}
        onPress={() => openLegalPage('terms')}
      />
      <Button
        variant="subtle"
        isCompact
        label={t('common.legal.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
      {includesSources && <SourcesButton variant="subtle" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.md },
});
