import { OwnPositionDot } from '@kezek/app/src/components/MapPinView';
import type { MapViewProps } from '@kezek/app/src/services/MapService';
import { getAccuracyCircleStyle, getRadiusCircleStyle, type CircleStyle } from '@kezek/app/src/theme/mapColors';
import { useTheme } from '@kezek/app/src/theme/theme';
import type { Coordinates, MapBounds } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { FakeMapPin } from './FakeMapPin';
import { fitCamera, projectPoint, unprojectPoint, zoomCamera, type Camera, type ViewSize } from './mapProjection';
import { StreetGrid } from './StreetGrid';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

/** Draws the app's pins and circles to scale on a street grid. Drag to pan; pinch or scroll to zoom. */
export function FakeMapView(props: MapViewProps): ReactNode {
  const { bounds, pins, ownPosition, insets, onPress, onPinPress, onPinDrag } = props;
  const { colors } = useTheme();
  const [size, setSize] = useState<ViewSize>(useWindowDimensions());
  const [override, setOverride] = useState<{ bounds: MapBounds; camera: Camera } | null>(null);

  const fittedCamera = fitCamera(bounds, size, insets);
  const getCamera = (state: typeof override): Camera => (state?.bounds === bounds ? state.camera : fittedCamera);
  const camera = getCamera(override);
  const ownPoint = ownPosition && projectPoint(camera, ownPosition);

  function updateCamera(getNextCamera: (current: Camera) => Camera): void {
    setOverride((state) => ({ bounds, camera: getNextCamera(getCamera(state)) }));
  }

  function zoomAtCenter(factor: number): void {
    const center = { x: size.width / 2, y: (size.height + (insets?.top ?? 0) - (insets?.bottom ?? 0)) / 2 };
    updateCamera((current) => zoomCamera(current, factor, center));
  }

  function renderCircle(key: string, center: Coordinates, radiusM: number, style: CircleStyle): ReactNode {
    const { x, y } = projectPoint(camera, center);
    const paint = { fill: style.fillColor, stroke: style.strokeColor, strokeWidth: style.strokeWidth };
    return <Circle key={key} cx={x} cy={y} r={radiusM * camera.pointsPerMeter} {...paint} />;
  }

  const gesture = Gesture.Race(
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      updateCamera((current) => ({ ...current, x: current.x + changeX, y: current.y + changeY })),
    ),
    Gesture.Pinch().onChange(({ scaleChange }) => zoomAtCenter(scaleChange)),
    Gesture.Tap().onStart((point) => onPress?.(unprojectPoint(camera, point))),
  );
  // react-native-web forwards onWheel, which React Native's types do not declare.
  const wheelProps = { onWheel: ({ deltaY }: WheelEvent) => zoomAtCenter(2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)) };

  return (
    <View
      {...wheelProps}
      // A screen covered by another is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[StyleSheet.absoluteFill, styles.map]}
    >
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={size.width} height={size.height}>
            <StreetGrid camera={camera} size={size} />
            {pins.map((pin) => renderCircle(pin.id, pin, pin.radiusM ?? 0, getRadiusCircleStyle(colors, pin)))}
            {ownPosition &&
              renderCircle('accuracy', ownPosition, ownPosition.accuracy ?? 0, getAccuracyCircleStyle(colors))}
          </Svg>
        </View>
      </GestureDetector>
      {pins.map((pin) => (
        <FakeMapPin
          key={pin.id}
          pin={pin}
          point={projectPoint(camera, pin)}
          onPress={() => onPinPress?.(pin.id)}
          onDrop={onPinDrag && ((point) => onPinDrag(unprojectPoint(camera, point)))}
        />
      ))}
      {ownPoint && (
        <View style={[styles.ownPosition, { left: ownPoint.x, top: ownPoint.y }]}>
          <OwnPositionDot />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  ownPosition: {
    position: 'absolute',
    zIndex: 2,
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
