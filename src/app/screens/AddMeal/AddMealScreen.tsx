import { BlurView } from 'expo-blur';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Icon,
  IconButton,
  OptionCard,
  screenContentStyle,
  Text,
  Touchable,
} from '../../components';
import { SlotPicker } from '../../components/meals/SlotPicker';
import { usePlacement } from '../../components/meals/usePlacement';
import type { ScreenProps } from '../../navigation/types';
import { createStyles, sizes, spacing, useTheme } from '../../styles/theme';
import { LogAgainList } from './LogAgainList';

const OPTIONS = [
  { route: 'Capture', title: 'snap', subtitle: 'snap', icon: 'camera', tone: 'mint' },
  { route: 'TypeMeal', title: 'type', subtitle: 'type', icon: 'create', tone: 'blue' },
  {
    route: 'ManualMeal',
    title: 'enterManually',
    subtitle: 'manual',
    icon: 'calculator',
    tone: 'violet',
  },
] as const;

export function AddMealScreen({ navigation, route }: ScreenProps<'AddMeal'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { placement, placementLabel, isPastDay, setSlot } = usePlacement(route.params);
  // The clock says nothing about the slot of a past day's meal.
  const [isSlotPickerVisible, setIsSlotPickerVisible] = useState(isPastDay);

  return (
    <View aria-modal style={[styles.fill, { paddingTop: insets.top }]}>
      <BlurView intensity={90} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View style={styles.tint} />
      <View style={styles.header}>
        <View style={styles.fill}>
          <Touchable
            aria-expanded={isSlotPickerVisible}
            onPress={() => setIsSlotPickerVisible(!isSlotPickerVisible)}
            style={styles.placement}
          >
            <Text variant="eyebrow" style={styles.shrink}>
              {placementLabel}
            </Text>
            <Icon
              name={isSlotPickerVisible ? 'chevron-up' : 'chevron-down'}
              size={14}
              color="primaryText"
            />
          </Touchable>
          <Text role="heading" variant="title" style={styles.title}>
            {t('common.tabs.addMeal')}
          </Text>
        </View>
        <IconButton icon="close" label={t('common.actions.close')} onPress={navigation.goBack} />
      </View>
      <ScrollView
        contentContainerStyle={[screenContentStyle, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {isSlotPickerVisible && <SlotPicker value={placement.slot} onChange={setSlot} />}
        {OPTIONS.map((option) => (
          <OptionCard
            key={option.route}
            isLarge
            icon={option.icon}
            tone={option.tone}
            title={t(`meals.${option.title}`)}
            subtitle={t(`meals.add.${option.subtitle}`)}
            onPress={() => navigation.replace(option.route, placement)}
          />
        ))}
        <LogAgainList placement={placement} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  // Nearly opaque, since Android draws a BlurView as a plain translucent layer.
  tint: { ...StyleSheet.absoluteFill, backgroundColor: colors.background, opacity: 0.86 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  placement: {
    // Above the title, which overlaps this touch target.
    zIndex: 1,
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { marginTop: -14 },
}));
