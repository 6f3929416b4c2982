import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { GUTTER, RADIUS, useTheme } from '../theme/theme';
import type { Icon } from './icons';
import { Text } from './Text';

const ICON_SIZE = 76;

interface VerdictPanelProps {
  tone: Tone;
  /** A spinner is shown without it. */
  icon?: Icon;
  title: string;
  reason?: string;
  detail?: string;
  children?: ReactNode;
}

/** The result of checking a pass, large enough to read at a glance. */
export function VerdictPanel({ tone, icon: PanelIcon, title, reason, detail, children }: VerdictPanelProps): ReactNode {
  const { background, foreground } = useTheme().colors.tones[tone];

  return (
    <View aria-live="assertive" style={[styles.panel, { backgroundColor: background }]}>
      {PanelIcon ? (
        <PanelIcon size={ICON_SIZE} color={foreground} variant="Bold" />
      ) : (
        <ActivityIndicator size="large" color={foreground} />
      )}
      <Text role="heading" variant={tone === 'neutral' ? 'headingLarge' : 'figure'} tone={tone} isCentered>
        {title}
      </Text>
      {reason !== undefined && (
        <Text variant="heading" tone={tone} isCentered>
          {reason}
        </Text>
      )}
      {!!detail && (
        <Text variant="caption" tone={tone} isCentered>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    padding: GUTTER,
    borderRadius: RADIUS.card,
  },
});
