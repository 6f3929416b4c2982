import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

/** Springs `value` to `toValue`, or sets it at once if the user has asked for reduced motion. */
export async function animateSpring(
  value: Animated.Value,
  toValue: number,
  delayMs = 0,
  signal?: AbortSignal,
): Promise<void> {
  const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
  if (signal?.aborted) return;

  if (isMotionReduced) value.setValue(toValue);
  else Animated.spring(value, { toValue, delay: delayMs, speed: 22, bounciness: 3, useNativeDriver: true }).start();
}

/** An animated value that starts at `initialValue` and follows `target`. */
export function useSpringValue(target: number, initialValue = target, delayMs = 0): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    // A native animation that starts after its view has unmounted throws.
    const controller = new AbortController();
    void animateSpring(value, target, delayMs, controller.signal);
    return () => controller.abort();
  }, [value, target, delayMs]);
  useEffect(() => () => value.stopAnimation(), [value]);

  return value;
}
