import type { Coordinates } from '@kezek/domain';
import { memo, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { getPinAnchor, MapPinView, OwnPositionDot } from '../../components/MapPinView';
import type { MapPin, MapViewProps } from '../../services/MapService';
import { toCoordinates, toLatLng } from './latLng';

const VIEW_TRACKING_DURATION_MS = 500;
const Z_INDEXES = { pin: 1, ownPosition: 2, selectedPin: 3 };
const OWN_POSITION_CONTENT = <OwnPositionDot />;

/** `tracksViewChanges` rasterizes the marker on every frame, so it is on only briefly after `content` changes. */
function RasterizedMarker({ content, ...markerProps }: MapMarkerProps & { content: ReactElement }): ReactNode {
  const [rasterizedContent, setRasterizedContent] = useState<ReactElement | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setRasterizedContent(content), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <Marker {...markerProps} tracksViewChanges={rasterizedContent !== content}>
      {content}
    </Marker>
  );
}

type PinMarkerProps = MapPin & Pick<MapViewProps, 'onPinPress' | 'onPinDrag'>;

export const PinMarker = memo(function PinMarker(props: PinMarkerProps): ReactNode {
  const { id, label, tone, text, icon, caption, isSelected, onPinPress, onPinDrag } = props;
  const content = useMemo(
    () => <MapPinView tone={tone} text={text} icon={icon} caption={caption} isSelected={isSelected} />,
    [tone, text, icon, caption, isSelected],
  );

  return (
    <RasterizedMarker
      identifier={id}
      accessibilityLabel={label}
      coordinate={toLatLng(props)}
      anchor={getPinAnchor(props)}
      zIndex={isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin}
      draggable={onPinDrag !== undefined}
      onPress={() => onPinPress?.(id)}
      onDragEnd={({ nativeEvent }) => onPinDrag?.(toCoordinates(nativeEvent.coordinate))}
      content={content}
    />
  );
});

export function OwnPositionMarker({ position }: { position: Coordinates }): ReactNode {
  return (
    <RasterizedMarker
      coordinate={toLatLng(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={Z_INDEXES.ownPosition}
      tappable={false}
      content={OWN_POSITION_CONTENT}
    />
  );
}
