import { type ColorName, darkTheme, lightTheme } from './theme';

function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const backgroundsByTextColor: [ColorName, ColorName[]][] = [
  ['text', ['background', 'surface', 'surfaceVariant', 'primaryContainer', 'errorContainer']],
  ['textSecondary', ['background', 'surface', 'surfaceVariant', 'primaryContainer']],
  ['primaryText', ['background', 'surface', 'primaryContainer', 'errorContainer']],
  ['infoText', ['infoContainer']],
  ['protein', ['background', 'surface', 'proteinContainer']],
  ['error', ['background', 'surface', 'errorContainer']],
  ['onPrimary', ['primary']],
  ['onHighlight', ['highlight']],
  ['onInverse', ['inverse']],
  ['inversePrimary', ['inverse']],
  ['onHero', ['heroStart', 'heroEnd']],
  ['onHeroSecondary', ['heroStart', 'heroEnd']],
];

const colorPairs = backgroundsByTextColor.flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background] as const),
);

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  test.each(colorPairs)('%s on %s meets WCAG AA', (textColor, background) => {
    expect(computeContrast(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
