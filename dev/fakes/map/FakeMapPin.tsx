import { MapPinView, PIN_FRAME_SIZE } from '@kezek/app/src/components/MapPinView';
import type { MapPin } from '@kezek/app/src/services/MapService';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ScreenPoint } from './mapProjection';

const NO_OFFSET: ScreenPoint = { x: 0, y: 0 };

interface FakeMapPinProps {
  pin: MapPin;
  point: ScreenPoint;
  onPress: () => void;
  onDrop?: (point: ScreenPoint) => void;
}

export function FakeMapPin({ pin, point, onPress, onDrop }: FakeMapPinProps): ReactNode {
  const [offset, setOffset] = useState(NO_OFFSET);
  const drag = Gesture.Pan()
    .enabled(onDrop !== undefined)
    .onChange(({ translationX, translationY }) => setOffset({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) => {
      setOffset(NO_OFFSET);
      onDrop?.({ x: point.x + translationX, y: point.y + translationY });
    });

  return (
    <GestureDetector gesture={drag}>
      <Pressable
        role="button"
        aria-label={pin.label}
        onPress={onPress}
        style={[styles.pin, { left: point.x + offset.x, top: point.y + offset.y, zIndex: pin.isSelected ? 3 : 1 }]}
      >
        <View style={styles.content}>
          <MapPinView {...pin} />
        </View>
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    width: PIN_FRAME_SIZE,
    height: PIN_FRAME_SIZE,
    margin: -PIN_FRAME_SIZE / 2,
    alignItems: 'center',
  },
  content: { width: 3 * PIN_FRAME_SIZE, pointerEvents: 'none' },
});
