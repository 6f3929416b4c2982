import type { Locale } from '@kezek/domain';
import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export const GUTTER = 20;
export const GAP = 10;
export const CARD_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const RADIUS = { card: 22, row: 16, icon: 12, full: 999 } as const;
export const FLOATING_SHADOW = '0 8px 24px rgba(20, 18, 16, 0.22)';

/** Font size, line height and weight. */
const TEXT_METRICS = {
  display: [40, 48, '800'],
  figure: [28, 34, '800'],
  title: [26, 32, '700'],
  headingLarge: [20, 26, '700'],
  heading: [17, 22, '700'],
  bodyStrong: [15, 20, '700'],
  body: [15, 20, '500'],
  label: [13, 18, '600'],
  caption: [13, 18, '500'],
  chip: [12, 16, '700'],
  small: [12, 16, '500'],
} as const;

export type TextVariant = keyof typeof TEXT_METRICS;

export interface Theme {
  isDark: boolean;
  colors: Palette;
  typography: Record<TextVariant, TextStyle>;
}

export function createTheme(isDark: boolean, locale: Locale): Theme {
  const textStyles = Object.entries(TEXT_METRICS).map(([variant, [fontSize, lineHeight, fontWeight]]) => {
    // Inter has no Chinese glyphs, and fallback glyphs would ignore the weight in its family name.
    const font = locale === 'zh' ? { fontWeight } : { fontFamily: `Inter${fontWeight}` };
    return [variant, { ...font, fontSize, lineHeight, letterSpacing: fontSize >= 20 ? -0.5 : -0.1 }];
  });
  return { isDark, colors: isDark ? DARK_PALETTE : LIGHT_PALETTE, typography: Object.fromEntries(textStyles) };
}

export const ThemeContext = createContext(createTheme(false, 'en'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that provides the style sheet for the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
