import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@kezek/app/src/theme/palettes';
import type { ReactNode } from 'react';

function toCssVariables({ tones, ...colors }: Palette): string {
  return [
    ...Object.entries(colors).map(([name, color]) => `--${name}: ${color};`),
    ...Object.entries(tones).map(
      ([name, tone]) => `--${name}: ${tone.foreground}; --${name}Background: ${tone.background};`,
    ),
    `--pageBackground:
      radial-gradient(circle at 90% 0, ${colors.backgroundGradient}5C, transparent max(250px, 40vw)),
      radial-gradient(circle at 0 100%, ${colors.backgroundGradient}33, transparent max(340px, 40vw)),
      ${colors.background};`,
  ].join('');
}

const PALETTE_CSS = `:root { ${toCssVariables(LIGHT_PALETTE)} }
  @media screen and (prefers-color-scheme: dark) { :root { ${toCssVariables(DARK_PALETTE)} } }`;

/** Exposes the phone app's palettes as CSS variables: `--surface`, `--danger`, `--dangerBackground` and so on. */
export function PaletteStyle(): ReactNode {
  return <style>{PALETTE_CSS}</style>;
}
