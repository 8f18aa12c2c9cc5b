import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, HeroBanner, IconTile, Text } from '../../components';
import { spacing } from '../../styles/theme';
import { BreakfastIllustration } from './BreakfastIllustration';

/** Below these window heights an example would push the sign-in form off the screen. */
const MIN_HEIGHTS = { firstExample: 620, secondExample: 760 };
const THUMBNAIL_SIZE = 56;

interface ExampleMealProps {
  name: 'photoExample' | 'textExample';
  thumbnail: ReactNode;
  kcal: number;
  proteinG: number;
  rotation: string;
}

function ExampleMeal({ name, thumbnail, kcal, proteinG, rotation }: ExampleMealProps) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.example, { transform: [{ rotate: rotation }] }]}>
      {thumbnail}
      <View style={styles.exampleLabels}>
        <Text variant="bodyStrong">{t(`auth.welcome.${name}.name`)}</Text>
        <Text variant="caption">{t(`auth.welcome.${name}.source`)}</Text>
      </View>
      <View>
        <Text variant="caption" align="right">
          <Text variant="bodyStrong">{kcal}</Text> {t('common.units.kcal')}
        </Text>
        <Text variant="captionStrong" color="protein" align="right">
          {t('auth.welcome.protein', { grams: proteinG })}
        </Text>
      </View>
    </Card>
  );
}

export function WelcomeBanner() {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  return (
    <HeroBanner style={styles.banner}>
      <View style={styles.brand}>
        <Image source={require('../../../../assets/splash-icon.png')} alt="" style={styles.logo} />
        <Text variant="headline" color="onHero">
          {t('common.appName')}
        </Text>
      </View>
      <Text
        role="heading"
        variant={width < 360 ? 'title' : 'number'}
        color="onHero"
        maxFontSizeMultiplier={1.1}
      >
        {t('auth.welcome.headline')}
      </Text>
      {height / fontScale >= MIN_HEIGHTS.firstExample && (
        <View aria-hidden style={styles.examples}>
          <ExampleMeal
            name="photoExample"
            thumbnail={<BreakfastIllustration size={THUMBNAIL_SIZE} />}
            kcal={265}
            proteinG={16}
            rotation="-2deg"
          />
          {height / fontScale >= MIN_HEIGHTS.secondExample && (
            <ExampleMeal
              name="textExample"
              thumbnail={<IconTile icon="cafe" size={THUMBNAIL_SIZE} />}
              kcal={210}
              proteinG={13}
              rotation="1.5deg"
            />
          )}
        </View>
      )}
    </HeroBanner>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.screen, paddingBottom: spacing.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  logo: { width: 40, height: 40 },
  examples: { gap: spacing.md, marginTop: spacing.xs },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    paddingRight: 14,
  },
  exampleLabels: { flex: 1 },
});
