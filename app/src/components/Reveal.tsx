import type { ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useSpringValue } from './animation';

const STAGGER_MS = 45;

interface RevealProps {
  /** The position in a staggered sequence. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and slides its children in when it mounts. */
export function Reveal({ index = 0, style, children }: RevealProps): ReactNode {
  const progress = useSpringValue(1, 0, index * STAGGER_MS);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });

  return <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>{children}</Animated.View>;
}
