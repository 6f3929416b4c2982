import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { MIN_TOUCH_SIZE, useTheme } from '../theme/theme';
import { IconContainer } from './IconContainer';
import { ChevronRightIcon, type Icon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  tone?: Tone;
  /** Replaces the icon, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Sits outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  maxLineCount?: number;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  maxLineCount,
  onPress,
  isDisabled,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {leading ?? (icon && <IconContainer icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" tone={isDisabled ? 'neutral' : undefined} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="neutral" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron && <ChevronRightIcon size={18} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={layoutStyles.row}>
      {onPress ? (
        <ScalePressable disabled={isDisabled} onPress={() => onPress()} style={styles.content}>
          {content}
        </ScalePressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
});
