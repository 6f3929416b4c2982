import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Icon } from '../../../../components/icons';
import { layoutStyles } from '../../../../components/layoutStyles';
import { ScalePressable } from '../../../../components/ScalePressable';
import { Text } from '../../../../components/Text';
import type { Tone } from '../../../../theme/palettes';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../../../theme/theme';

interface MapButtonProps {
  icon: Icon;
  label: string;
  isLabelVisible?: boolean;
  tone?: Tone;
  isLoading?: boolean;
  onPress: () => void;
}

/** A control that floats over the map. */
export function MapButton(props: MapButtonProps): ReactNode {
  const { icon: ButtonIcon, label, isLabelVisible, tone, isLoading, onPress } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const color = tone ? colors.tones[tone].foreground : colors.textPrimary;

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isLabelVisible && styles.labelledButton]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : <ButtonIcon size={20} color={color} />}
      {isLabelVisible && (
        <Text variant="label" numberOfLines={1} style={layoutStyles.shrink}>
          {label}
        </Text>
      )}
    </ScalePressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  labelledButton: { flexShrink: 1, gap: 7, paddingLeft: 13, paddingRight: 16 },
}));
