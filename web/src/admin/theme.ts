import { LIGHT_PALETTE } from '@kezek/app/src/theme/palettes';
import {
  ActionIcon,
  Alert,
  Badge,
  Button,
  colorsTuple,
  createTheme,
  InputWrapper,
  Menu,
  Modal,
  Paper,
  Table,
  type ConvertCSSVariablesInput,
  type VariantColorResolverResult,
  type VariantColorsResolverInput,
} from '@mantine/core';

/** A component's `color` is one of the palette's tones. Without one, `filled` is the main button's colour. */
function resolveVariantColors({ color, variant }: VariantColorsResolverInput): VariantColorResolverResult {
  const isTone = color !== undefined && color in LIGHT_PALETTE.tones;
  const border = '1px solid transparent';

  if (variant === 'filled' && !isTone) {
    const hover = 'color-mix(in srgb, var(--primary) 88%, var(--onPrimary))';
    return { background: 'var(--primary)', color: 'var(--onPrimary)', hover, border };
  }

  const tint = isTone ? `var(--${color}Background)` : 'var(--track)';
  return {
    background: variant === 'subtle' ? 'transparent' : tint,
    color: isTone ? `var(--${color})` : 'var(--textPrimary)',
    hover: `color-mix(in srgb, ${tint} 94%, var(--textPrimary))`,
    border,
  };
}

export const theme = createTheme({
  fontFamily: "'Inter Variable', system-ui, sans-serif",
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem' },
  headings: {
    sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.125rem' }, h3: { fontSize: '1.0625rem' } },
  },
  colors: { primary: colorsTuple(LIGHT_PALETTE.primary) },
  primaryColor: 'primary',
  variantColorResolver: resolveVariantColors,
  defaultRadius: 12,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: ActionIcon.extend({ defaultProps: { variant: 'subtle', color: 'neutral', size: 36 } }),
    Alert: Alert.extend({ defaultProps: { variant: 'light' }, styles: { message: { color: 'inherit' } } }),
    Badge: Badge.extend({
      defaultProps: { variant: 'light', color: 'neutral', size: 'lg', tt: 'none', fz: 12, lts: 0 },
    }),
    Button: Button.extend({ defaultProps: { variant: 'filled', h: 44, radius: 14, fw: 700 } }),
    InputWrapper: InputWrapper.extend({
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    }),
    Menu: Menu.extend({ defaultProps: { position: 'bottom-end', shadow: 'lg' } }),
    Modal: Modal.extend({ defaultProps: { centered: true, radius: 22, padding: 24, withCloseButton: false } }),
    Paper: Paper.extend({ defaultProps: { radius: 22 } }),
    Table: Table.extend({ defaultProps: { verticalSpacing: 8, tabularNums: true } }),
  },
});

const PALETTE_VARIABLES = {
  '--mantine-color-body': 'var(--surface)',
  '--mantine-color-text': 'var(--textPrimary)',
  '--mantine-color-dimmed': 'var(--textSecondary)',
  '--mantine-color-placeholder': 'var(--textSecondary)',
  '--mantine-color-error': 'var(--danger)',
  '--mantine-color-anchor': 'var(--accent)',
  '--mantine-color-primary-filled': 'var(--primary)',
  '--mantine-color-primary-filled-hover': 'var(--primary)',
  // Mantine's components take their fills and borders from these shades.
  '--mantine-color-gray-0': 'var(--background)',
  '--mantine-color-gray-1': 'var(--surfaceVariant)',
  '--mantine-color-gray-2': 'var(--surfaceVariant)',
  '--mantine-color-gray-3': 'var(--divider)',
  '--mantine-color-gray-4': 'var(--outline)',
  '--mantine-color-dark-4': 'var(--divider)',
  '--mantine-color-dark-5': 'var(--divider)',
  '--mantine-color-dark-6': 'var(--surfaceVariant)',
};

export function resolveCssVariables(): ConvertCSSVariablesInput {
  return { variables: {}, light: PALETTE_VARIABLES, dark: PALETTE_VARIABLES };
}
