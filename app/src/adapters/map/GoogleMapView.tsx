import type { MapBounds } from '@kezek/domain';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type MapPressEvent, type Region } from 'react-native-maps';
import { MAP_FIT_PADDING, type MapViewProps } from '../../services/MapService';
import { getMapColors } from '../../theme/mapColors';
import { useTheme } from '../../theme/theme';
import { buildGoogleMapStyle } from './buildGoogleMapStyle';
import { toCoordinates, toLatLng } from './latLng';
import { MapOverlays } from './MapOverlays';

function toRegion({ southWest, northEast }: MapBounds): Region {
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  };
}

export function GoogleMapView({ bounds, insets, onPress, ...overlayProps }: MapViewProps): ReactNode {
  const { isDark } = useTheme();
  const { top = 0, bottom = 0 } = insets ?? {};
  const mapRef = useRef<MapView>(null);
  /** The `bounds` that the user has panned or zoomed away from. A change of `insets` must not restore them. */
  const overriddenBoundsRef = useRef<MapBounds | null>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || overriddenBoundsRef.current === bounds) return;

    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      mapRef.current?.fitToCoordinates([toLatLng(bounds.southWest), toLatLng(bounds.northEast)], {
        edgePadding: MAP_FIT_PADDING,
        animated: !isMotionReduced,
      }),
    );
  }, [isReady, bounds, top, bottom]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // On iOS, a tap on a marker also reaches the map.
    if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinates(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={buildGoogleMapStyle(getMapColors(isDark))}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialRegion={toRegion(bounds)}
      // On Android, setting mapPadding on a laid-out view dereferences the native map, which is null until ready.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) overriddenBoundsRef.current = bounds;
      }}
      onPress={handlePress}
      // A tap on a labelled venue, which is where a site usually goes, does not fire onPress.
      onPoiClick={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
    >
      <MapOverlays {...overlayProps} />
    </MapView>
  );
}
