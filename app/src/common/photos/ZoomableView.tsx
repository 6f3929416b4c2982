import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { animateSpring } from '../../components/animation';
import { layoutStyles } from '../../components/layoutStyles';

const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** `step` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Two fingers enlarge and move the content, which returns to its size on release. One finger swipes. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const [translation] = useState(() => new Animated.ValueXY());

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate((event) => scale.setValue(Math.min(MAX_SCALE, Math.max(1, event.scale))))
    .onEnd(() => void animateSpring(scale, 1));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onUpdate((event) => translation.setValue({ x: event.translationX, y: event.translationY }))
    .onEnd(() => [translation.x, translation.y].forEach((value) => animateSpring(value, 0)));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, swipe)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[layoutStyles.fill, { transform: [...translation.getTranslateTransform(), { scale }] }]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
