import type { Coordinates } from '@kezek/domain';
import { Fragment, memo, type ReactNode } from 'react';
import { Circle } from 'react-native-maps';
import type { MapViewProps } from '../../services/MapService';
import { getAccuracyCircleStyle, getRadiusCircleStyle, type CircleStyle } from '../../theme/mapColors';
import { useTheme } from '../../theme/theme';
import { toLatLng } from './latLng';
import { OwnPositionMarker, PinMarker } from './markers';

type CircleGeometry = Coordinates & { radiusM?: number | null };

function getGeometryKey({ lat, lng, radiusM }: CircleGeometry): string {
  return `${lat},${lng},${radiusM}`;
}

const MapCircle = memo(function MapCircle(props: CircleGeometry & CircleStyle): ReactNode {
  const { radiusM, fillColor, strokeColor, strokeWidth } = props;
  if (!radiusM) return null;
  return <Circle center={toLatLng(props)} radius={radiusM} {...{ fillColor, strokeColor, strokeWidth }} />;
});

type MapOverlaysProps = Pick<MapViewProps, 'pins' | 'ownPosition' | 'onPinPress' | 'onPinDrag'>;

/**
 * A mounted Circle may not redraw, so circles are keyed by centre and radius. On Android, a child inserted before
 * another overwrites it in the map's list of features, so each key also remounts every child that follows.
 */
export function MapOverlays({ pins, ownPosition, onPinPress, onPinDrag }: MapOverlaysProps): ReactNode {
  const { colors, isDark } = useTheme();
  const accuracyCircle = ownPosition && { ...ownPosition, radiusM: ownPosition.accuracy };

  return (
    <Fragment key={[isDark, ownPosition !== null, ...pins.map(({ id }) => id)].join()}>
      {pins.map((pin) => (
        <PinMarker key={pin.id} {...pin} onPinPress={onPinPress} onPinDrag={onPinDrag} />
      ))}
      {ownPosition && <OwnPositionMarker position={ownPosition} />}
      <Fragment key={pins.map(getGeometryKey).join()}>
        {pins.map((pin) => (
          <MapCircle key={pin.id} {...pin} {...getRadiusCircleStyle(colors, pin)} />
        ))}
        {accuracyCircle && (
          <MapCircle key={getGeometryKey(accuracyCircle)} {...accuracyCircle} {...getAccuracyCircleStyle(colors)} />
        )}
      </Fragment>
    </Fragment>
  );
}
