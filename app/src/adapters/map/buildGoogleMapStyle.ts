import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from '../../theme/mapColors';

/** A muted base map, so that the only saturated colours are those of the pins. */
export function buildGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'landscape.man_made', elementType: 'geometry.fill', stylers: [{ color: colors.building }] },
    { featureType: 'landscape.man_made', elementType: 'geometry.stroke', stylers: [{ color: colors.mainRoad }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mainRoad }] },
    { featureType: 'road.local', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}
