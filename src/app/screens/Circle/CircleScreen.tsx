import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Circle } from '../../../api/circle';
import { useCircle, useCircleAccess } from '../../../store/circleQueries';
import { Screen, SegmentedControl, SettingsButton, TabHeader } from '../../components';
import { spacing } from '../../styles/theme';
import { Introduction, LoadingState, LockedState } from './CircleEntry';
import { CircleNotice } from './CircleNotice';
import { FindTab } from './FindTab';
import { FriendsTab } from './FriendsTab';
import { RequestsTab } from './RequestsTab';

const TABS = ['friends', 'requests', 'find'] as const;
/** Keeps the handle field's hint and its Save button above the keyboard. */
const HANDLE_FORM_KEYBOARD_OFFSET = 140;

function CircleHeader() {
  const { t } = useTranslation();
  return (
    <TabHeader
      eyebrow={t('circle.eyebrow')}
      title={t('common.tabs.Circle')}
      action={<SettingsButton />}
    />
  );
}

function CircleTabs({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('friends');
  const hasRequest = circle.incomingRequests.length > 0;
  const options = TABS.map((tab) => ({
    value: tab,
    label: t(`circle.tabs.${tab}`),
    indicatorLabel: tab === 'requests' && hasRequest ? t('circle.tabs.newRequest') : undefined,
  }));
  return (
    <Screen
      isScrollable={selectedTab === 'find'}
      header={
        <View style={styles.header}>
          <CircleHeader />
          <SegmentedControl
            role="tab"
            label={t('circle.tabs.label')}
            options={options}
            value={selectedTab}
            onChange={setSelectedTab}
          />
          <CircleNotice />
        </View>
      }
    >
      {selectedTab === 'friends' && <FriendsTab circle={circle} onSelectTab={setSelectedTab} />}
      {selectedTab === 'requests' && (
        <RequestsTab circle={circle} onFind={() => setSelectedTab('find')} />
      )}
      {selectedTab === 'find' && <FindTab circle={circle} />}
    </Screen>
  );
}

export function CircleScreen() {
  const access = useCircleAccess();
  const circle = useCircle();
  if (access === 'granted' && circle) return <CircleTabs circle={circle} />;
  return (
    <Screen header={<CircleHeader />} keyboardOffset={HANDLE_FORM_KEYBOARD_OFFSET}>
      {access === 'granted' && <LoadingState />}
      {access === 'handleRequired' && <Introduction />}
      {(access === 'underAge' || access === 'setupRequired') && <LockedState reason={access} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
