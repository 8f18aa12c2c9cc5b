import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, HeroBanner, IconTile, Text } from '../../components';
import { KcalText } from '../../components/meals';
import { mealRowStyle } from '../../components/meals/MealRow';
import { useIsNarrow } from '../../hooks/useIsNarrow';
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
    <Card style={[mealRowStyle, { transform: [{ rotate: rotation }] }]}>
      {thumbnail}
      <View style={styles.exampleLabels}>
        <Text variant="bodyStrong">{t(`auth.welcome.${name}.name`)}</Text>
        <Text variant="caption">{t(`auth.welcome.${name}.source`)}</Text>
      </View>
      <View style={styles.totals}>
        <KcalText kcal={kcal} />
        <Text variant="captionStrong" color="protein">
          {t('meals.proteinGrams', { value: proteinG })}
        </Text>
      </View>
    </Card>
  );
}

export function WelcomeBanner() {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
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
        variant={isNarrow ? 'title' : 'number'}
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

  exampleLabels: { flex: 1 },
  totals: { alignItems: 'flex-end' },
});
