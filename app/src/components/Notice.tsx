import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { RADIUS, useTheme } from '../theme/theme';
import { InfoIcon, WarningIcon, type Icon } from './icons';
import { layoutStyles } from './layoutStyles';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  title: string;
  text?: string;
  icon?: Icon;
  /** Buttons that resolve the notice. */
  children?: ReactNode;
}

/** A tinted inline message: an allergy, a comment, an error. Its text is never truncated. */
export function Notice({ tone, title, text, icon, children }: NoticeProps): ReactNode {
  const { background, foreground } = useTheme().colors.tones[tone];
  const NoticeIcon = icon ?? (tone === 'danger' || tone === 'warning' ? WarningIcon : InfoIcon);

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.message}>
        <NoticeIcon size={18} color={foreground} variant={tone === 'neutral' ? 'Linear' : 'Bold'} />
        <View style={layoutStyles.fill}>
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          {text !== undefined && (
            <Text variant="caption" tone={tone}>
              {text}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 8, paddingHorizontal: 10, paddingVertical: 9, borderRadius: RADIUS.icon },
  message: { flexDirection: 'row', gap: 8 },
});
