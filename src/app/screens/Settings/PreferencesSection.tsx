import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updatePreferences, useProfile } from '../../../store/accountStore';
import { Card, SectionHeader, SegmentedControl, Text } from '../../components';
import { HeightUnitControl, WeightUnitControl } from '../../components/UnitControls';
import { showSaveFailure } from '../../errorMessages';
import { spacing } from '../../styles/theme';

const THEMES = ['system', 'light', 'dark'] as const;

function Preference({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.preference}>
      <Text variant="caption">{label}</Text>
      {children}
    </View>
  );
}

export function PreferencesSection() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <>
      <SectionHeader title={t('settings.sections.preferences')} />
      <Card style={styles.card}>
        <View style={styles.row}>
          <Preference label={t('settings.theme.title')}>
            <SegmentedControl
              label={t('settings.theme.title')}
              options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
              value={profile.theme}
              onChange={(theme) => updatePreferences({ theme }).catch(showSaveFailure)}
            />
          </Preference>
        </View>
        <View style={styles.row}>
          <Preference label={t('guide.body.weight')}>
            <WeightUnitControl />
          </Preference>
          <Preference label={t('guide.body.height')}>
            <HeightUnitControl />
          </Preference>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  preference: { flex: 1, gap: 6 },
});
