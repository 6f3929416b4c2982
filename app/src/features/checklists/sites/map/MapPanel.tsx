import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CARD_PADDING, createStylesHook, FLOATING_SHADOW, GAP, useTheme } from '../../../../theme/theme';

const PANEL_RADIUS = 28;

interface MapPanelProps {
  /** The header and the footer stay in view while the children scroll. */
  header?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The translucent panel that floats over the bottom of a map. */
export function MapPanel({ header, footer, children }: MapPanelProps): ReactNode {
  const { isDark } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.panel}>
      {/* Android cannot blur the map's surface and only tints it, so the fill alone keeps the text readable. */}
      <BlurView tint={isDark ? 'dark' : 'light'} intensity={60} style={[StyleSheet.absoluteFill, styles.background]}>
        <View style={styles.fill} />
      </BlurView>
      {header ? <View style={styles.section}>{header}</View> : null}
      {children ? (
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
      ) : null}
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  panel: {
    flexShrink: 1,
    gap: 12,
    paddingVertical: CARD_PADDING,
    borderRadius: PANEL_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  background: { borderRadius: PANEL_RADIUS, overflow: 'hidden' },
  fill: {
    flex: 1,
    borderRadius: PANEL_RADIUS,
    borderWidth: 1,
    borderColor: isDark ? colors.divider : colors.surface,
    backgroundColor: `${colors.surface}C7`,
  },
  section: { gap: GAP, paddingHorizontal: CARD_PADDING },
}));
