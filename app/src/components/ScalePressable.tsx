import { useState, type ReactNode } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { animateSpring } from './animation';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.85;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The pressable behind every control. Its role is `button` unless another is given. */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const [opacity] = useState(() =>
    scale.interpolate({ inputRange: [PRESSED_SCALE, 1], outputRange: [PRESSED_OPACITY, 1] }),
  );

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => void animateSpring(scale, PRESSED_SCALE)}
      onPressOut={() => void animateSpring(scale, 1)}
      style={[style, { opacity, transform: [{ scale }] }]}
      {...pressableProps}
    />
  );
}
