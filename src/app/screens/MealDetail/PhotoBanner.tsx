import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoSource } from '../../../store/mealQueries';
import { Icon } from '../../components';
import { createStyles, spacing } from '../../styles/theme';

const WINDOW_HEIGHT_SHARE = 0.29;
const CARD_OVERLAP = 36;

interface PhotoBannerProps extends PropsWithChildren {
  photoKey: string;
  cachePolicy?: 'disk' | 'memory';
}

/** The full-width photo, with the header as `children`. The next card overlaps its lower edge. */
export function PhotoBanner({ photoKey, cachePolicy, children }: PhotoBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const thumbnailSource = usePhotoSource(photoKey, 'thumbnail');
  const source = usePhotoSource(photoKey, 'full');
  return (
    <View style={[styles.banner, { paddingTop: top, height: top + height * WINDOW_HEIGHT_SHARE }]}>
      <View style={styles.placeholder}>
        <Icon name="image-outline" size={40} color="textSecondary" />
      </View>
      {/* The list has cached the thumbnail, so it shows at once, and offline. */}
      <Image
        source={thumbnailSource}
        cachePolicy={cachePolicy}
        alt=""
        style={StyleSheet.absoluteFill}
      />
      <Image
        source={source}
        cachePolicy={cachePolicy}
        accessible
        accessibilityLabel={t('meals.detail.photo')}
        transition={200}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.header}>{children}</View>
    </View>
  );
}

/** Keeps the status bar legible over the photo, and over the content that scrolls under it. */
export function StatusBarScrim() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.scrim, { height: top }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  banner: { marginBottom: -CARD_OVERLAP, backgroundColor: colors.surfaceVariant },
  placeholder: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.75,
    backgroundColor: colors.background,
  },
}));
