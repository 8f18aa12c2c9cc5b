import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../store/accountStore';
import {
  Icon,
  ListGroup,
  ListRow,
  openLegalPage,
  Screen,
  SectionHeader,
  StackHeader,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { confirmDeletion, confirmSignOut } from './accountActions';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileSection } from './ProfileSection';
import { RemindersSection } from './RemindersSection';
import { SubscriptionCard } from './SubscriptionCard';

const PUBLIC_PAGES = [
  { page: 'support', icon: 'help-buoy' },
  { page: 'terms', icon: 'document-text' },
  { page: 'privacy', icon: 'shield-checkmark' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { email } = useProfile();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <SubscriptionCard />
      <ProfileSection />
      <PreferencesSection />
      <RemindersSection />
      <DataSection />

      <SectionHeader title={t('settings.sections.about')} />
      <ListGroup>
        <ListRow
          icon="library"
          title={t('settings.about.sources')}
          onPress={() => navigation.navigate('Sources')}
        />
        {PUBLIC_PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            title={t(`settings.about.${page}`)}
            trailing={<Icon name="open-outline" size={16} color="textSecondary" />}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </ListGroup>

      <SectionHeader title={t('settings.sections.account')} />
      <ListGroup>
        <ListRow
          icon="log-out"
          tone="neutral"
          title={t('settings.signOut.title')}
          subtitle={email}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash"
          tone="error"
          title={t('settings.deletion.title')}
          trailing={null}
          onPress={confirmDeletion}
        />
      </ListGroup>

      <Text variant="footnote" align="center">
        {t('common.legal.disclaimer')}
      </Text>
      <Text variant="footnote" align="center">
        {t('settings.about.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
