export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

export interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  /** A translucent fill for controls that sit directly on the background gradient. */
  track: string;
  textPrimary: string;
  textSecondary: string;
  divider: string;
  outline: string;
  primary: string;
  onPrimary: string;
  onPrimaryContainer: string;
  tabBar: string;
  tabBarIndicator: string;
  onTabBar: string;
  onTabBarSecondary: string;
  onTabBarAccent: string;
  /** For bars and pins; its contrast is too low for text. */
  brand: string;
  badge: string;
  onBadge: string;
  backgroundGradient: string;
  scrim: string;
  tones: Record<Tone, { foreground: string; background: string }>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#F4F2F0',
  surface: '#FFFFFF',
  surfaceVariant: '#EFECE7',
  track: '#1C19170F',
  textPrimary: '#1C1917',
  textSecondary: '#6B645F',
  divider: '#E7E5E4',
  outline: '#C9C3BD',
  primary: '#4A3F3A',
  onPrimary: '#FFFFFF',
  onPrimaryContainer: '#FFFFFF2E',
  tabBar: '#4A3F3A',
  tabBarIndicator: '#FFFFFF2E',
  onTabBar: '#FFFFFF',
  onTabBarSecondary: '#D6D0CB',
  onTabBarAccent: '#FFA552',
  brand: '#D96400',
  badge: '#BE123C',
  onBadge: '#FFFFFF',
  backgroundGradient: '#F3B07A',
  scrim: '#14121080',
  tones: {
    neutral: { foreground: '#6B645F', background: '#EFECE7' },
    accent: { foreground: '#A84A00', background: '#FDEEDF' },
    success: { foreground: '#047857', background: '#E3F7EE' },
    warning: { foreground: '#8A5A00', background: '#FEF3D0' },
    danger: { foreground: '#BE123C', background: '#FFE9EC' },
    info: { foreground: '#1D5FBF', background: '#E6F0FD' },
  },
};

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#141210',
  surface: '#1F1C1A',
  surfaceVariant: '#2A2623',
  track: '#FAFAF914',
  textPrimary: '#FAFAF9',
  textSecondary: '#A8A29E',
  divider: '#3F3A36',
  outline: '#57514C',
  primary: '#F58A1F',
  onPrimary: '#1C1917',
  onPrimaryContainer: '#1C191724',
  tabBar: '#2A2623',
  brand: '#F58A1F',
  backgroundGradient: '#5C320A',
  scrim: '#000000A6',
  tones: {
    neutral: { foreground: '#A8A29E', background: '#2A2623' },
    accent: { foreground: '#FFA552', background: '#45290F' },
    success: { foreground: '#34D399', background: '#15332A' },
    warning: { foreground: '#FBBF24', background: '#3D2E10' },
    danger: { foreground: '#FDA4AF', background: '#451C25' },
    info: { foreground: '#8AB8FF', background: '#1B2B45' },
  },
};
