import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, useTheme } from '../theme/theme';
import { CloseCircleIcon, TickCircleIcon, WarningIcon } from './icons';
import { Text } from './Text';

const ICONS_BY_TONE = { success: TickCircleIcon, warning: WarningIcon, danger: CloseCircleIcon };

interface VerdictBannerProps {
  tone: keyof typeof ICONS_BY_TONE;
  title: string;
  reason?: string;
  text?: string;
}

/** The result of checking a pass, readable at arm's length. */
export function VerdictBanner({ tone, title, reason, text }: VerdictBannerProps): ReactNode {
  const { background, foreground } = useTheme().colors.tones[tone];
  const VerdictIcon = ICONS_BY_TONE[tone];

  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <VerdictIcon size={72} color={foreground} variant="Bold" />
      <Text variant="figure" tone={tone} isCentered>
        {title}
      </Text>
      {reason !== undefined && (
        <Text variant="heading" tone={tone} isCentered>
          {reason}
        </Text>
      )}
      {text !== undefined && (
        <Text variant="caption" tone={tone} isCentered>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: 6, padding: GUTTER, borderRadius: RADIUS.card },
});
