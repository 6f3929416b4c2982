import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .slice(1)
    .match(/../g)
    .map((digits) => {
      const channel = parseInt(digits, 16) / 255;
      return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('every text pair of the %s palette has a contrast of at least 4.5', (_name, palette) => {
  const tones = Object.values(palette.tones);
  const textColors = [palette.textPrimary, palette.textSecondary, ...tones.map(({ foreground }) => foreground)];
  const textPairs = [
    ...textColors.flatMap((text) =>
      [palette.background, palette.surface, palette.surfaceVariant].map((background) => [text, background]),
    ),
    ...tones.map(({ foreground, background }) => [foreground, background]),
    ...[palette.onTabBar, palette.onTabBarSecondary, palette.onTabBarAccent].map((text) => [text, palette.tabBar]),
    [palette.onPrimary, palette.primary],
    [palette.onBadge, palette.badge],
  ];

  expect(textPairs.filter((pair) => calculateContrast(pair) < 4.5)).toEqual([]);
});
