import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../../store/mealQueries';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radii } from '../../styles/theme';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

const ICON_PATTERNS: [IconName, RegExp][] = [
  ['restaurant', /\b(chicken|beef|steak|pork|lamb|turkey|rice|pasta|noodles|curry|soup)\b/i],
  ['cafe', /\b(coffee|latte|cappuccino|espresso|americano|mocha|tea|chai|flat white)\b/i],
  ['egg', /\b(eggs?|omelett?e|frittata)\b/i],
  ['pizza', /\bpizzas?\b/i],
  ['fast-food', /(burgers?|\bfries|\bhot dogs?)\b/i],
  ['fish', /\b(fish|salmon|tuna|cod|sushi|shrimp|prawns?)\b/i],
  ['leaf', /\b(salad|broccoli|spinach|vegetables?|greens)\b/i],
  ['nutrition', /\b(apples?|bananas?|oranges?|pears?|grapes|fruit|\w*berr(y|ies))\b/i],
  ['ice-cream', /\b(ice cream|gelato|sorbet|sundae)\b/i],
  ['beer', /\b(beers?|lager|ale|cider)\b/i],
  ['wine', /\b(wine|prosecco|champagne)\b/i],
  ['pint', /\b(juice|smoothie|shake|milk|soda|cola|water)\b/i],
];

/** The icon of the earliest keyword in `name`, since a name starts with its main food. */
function chooseIcon(name: string): IconName {
  const matches = ICON_PATTERNS.map(([icon, pattern]) => ({ icon, index: name.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index);
  return matches[0]?.icon ?? 'restaurant';
}

interface MealThumbnailProps {
  meal: { photoKey: string | null; name: string | null; text?: string | null };
  size?: number;
  /** `memory` for a friend's photo, which must not outlive access on the disk. */
  cachePolicy?: 'disk' | 'memory';
}

/** The icon stays behind the photo, so that it shows while the photo is loading or unavailable. */
export function MealThumbnail({ meal, size, cachePolicy }: MealThumbnailProps) {
  const defaultSize = useIsNarrow() ? 44 : 56;
  const source = usePhotoSource(meal.photoKey, 'thumbnail');
  return (
    <View aria-hidden>
      <IconTile icon={chooseIcon(meal.name ?? meal.text ?? '')} size={size ?? defaultSize} />
      {source && (
        <Image
          testID="meal-thumbnail"
          source={source}
          cachePolicy={cachePolicy}
          recyclingKey={meal.photoKey}
          transition={150}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.thumbnail },
});
