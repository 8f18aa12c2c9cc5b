import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCircle } from '../../store/circleQueries';
import { Icon, Text, Touchable } from '../components';
import { playSelectionHaptic } from '../haptics';
import { createStyles, fonts, radii, sizes } from '../styles/theme';
import type { TabParamList } from './types';

const TAB_ICONS = { Today: 'today', Diary: 'book', Weight: 'analytics', Circle: 'people' } as const;
const ADD_BUTTON_INDEX = 2;

interface TabProps {
  name: keyof TabParamList;
  isSelected: boolean;
  /** Adds a dot to an unselected tab and describes it to screen readers. */
  badgeLabel?: string;
  onPress: () => void;
}

function Tab({ name, isSelected, badgeLabel, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityHint={badgeLabel}
      onPress={onPress}
      style={styles.slot}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        {isSelected && <View style={styles.indicator} />}
        {badgeLabel && !isSelected ? <View testID="tab-badge" style={styles.badge} /> : null}
      </View>
      <Text variant="footnote" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const hasFriendRequest = Boolean(useCircle()?.incomingRequests.length);
  const selectedRoute = state.routes[state.index];
  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name as keyof TabParamList}
      isSelected={index === state.index}
      badgeLabel={
        route.name === 'Circle' && hasFriendRequest ? t('circle.tabs.newRequest') : undefined
      }
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        // Pressing the selected tab again resets it, which returns the Diary to today.
        navigation.navigate(route.name, index === state.index ? undefined : route.params);
      }}
    />
  ));

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.slice(0, ADD_BUTTON_INDEX)}
      <Touchable
        aria-label={t('common.tabs.addMeal')}
        onPress={() => {
          playSelectionHaptic();
          navigation.navigate(
            'AddMeal',
            selectedRoute?.name === 'Diary' ? selectedRoute.params : undefined,
          );
        }}
        style={styles.slot}
      >
        <View style={styles.addButton}>
          <Icon name="add" size={30} color="onPrimary" />
        </View>
      </Touchable>
      {tabs.slice(ADD_BUTTON_INDEX)}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  slot: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  label: { fontFamily: fonts.bold, fontSize: 11 },
  indicator: {
    position: 'absolute',
    top: -2,
    right: -9,
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -8,
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.protein,
  },
  addButton: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.glow,
  },
}));
