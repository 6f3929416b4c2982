import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapPin } from '../services/MapService';
import { getPinColor } from '../theme/mapColors';
import { createStylesHook, RADIUS, useTheme } from '../theme/theme';
import { Text } from './Text';

/** A marker is clipped to its frame, so the frame has room for the selected size, the badge and the shadow. */
export const PIN_FRAME_SIZE = 60;
const CAPTION_HEIGHT = 20;
const PIN_SHADOW = '0 2px 4px rgba(20, 18, 16, 0.3)';

type MapPinAppearance = Pick<MapPin, 'tone' | 'text' | 'icon' | 'caption' | 'isSelected'>;

/** The centre of the pin's disc, as fractions of the view's width and height. */
export function getPinAnchor({ caption }: MapPinAppearance): { x: number; y: number } {
  return { x: 0.5, y: PIN_FRAME_SIZE / 2 / (PIN_FRAME_SIZE + (caption ? CAPTION_HEIGHT : 0)) };
}

export function MapPinView({ tone, text, icon: PinIcon, caption, isSelected }: MapPinAppearance): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = getPinColor(colors, tone);

  return (
    // Android sizes a marker's bitmap from its first native child, which view flattening would remove.
    <View collapsable={false} style={styles.container}>
      <View style={styles.frame}>
        <View style={[styles.disc, isSelected && styles.selectedDisc, { backgroundColor: color }]}>
          {text ? (
            <Text
              variant="chip"
              allowFontScaling={false}
              isTabular
              style={[styles.text, isSelected && styles.selectedText]}
            >
              {text}
            </Text>
          ) : (
            PinIcon && <PinIcon size={isSelected ? 22 : 18} color={colors.onPrimary} variant="Bold" />
          )}
          {!!text && PinIcon && (
            <View style={styles.badge}>
              <PinIcon size={15} color={color} variant="Bold" />
            </View>
          )}
        </View>
      </View>
      {!!caption && (
        <View style={[styles.caption, isSelected && styles.selectedCaption]}>
          <Text
            variant="chip"
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.captionText, isSelected && styles.selectedCaptionText]}
          >
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

export function OwnPositionDot(): ReactNode {
  return <View style={useStyles().dot} />;
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  container: { alignItems: 'center' },
  frame: { width: PIN_FRAME_SIZE, height: PIN_FRAME_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surface,
    boxShadow: PIN_SHADOW,
  },
  selectedDisc: { minWidth: 48, height: 48 },
  text: { color: colors.onPrimary },
  selectedText: { fontSize: 14, lineHeight: 18 },
  badge: {
    position: 'absolute',
    top: -8,
    right: -8,
    padding: 1.5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  caption: {
    top: -7,
    height: CAPTION_HEIGHT,
    maxWidth: 132,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: isDark ? colors.divider : colors.surface,
  },
  selectedCaption: { top: -1, backgroundColor: colors.textPrimary },
  captionText: { fontSize: 11 },
  selectedCaptionText: { color: colors.surface },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.onBadge,
    backgroundColor: colors.tones.info.foreground,
  },
}));
