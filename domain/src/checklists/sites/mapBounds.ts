import type { Coordinates } from '../../core';

const METERS_PER_LATITUDE_DEGREE = 111_195;
/** The area shown around a point that has no radius, or a very small one. */
const MIN_VISIBLE_RADIUS_METERS = 60;

export interface MapBounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** Returns the smallest rectangle that contains every point with its radius. `points` must not be empty. */
export function calculateMapBounds(points: readonly (Coordinates & { radiusM?: number })[]): MapBounds {
  const latitudes: number[] = [];
  const longitudes: number[] = [];

  for (const { lat, lng, radiusM = 0 } of points) {
    const latitudeDelta = Math.max(radiusM, MIN_VISIBLE_RADIUS_METERS) / METERS_PER_LATITUDE_DEGREE;
    const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
    latitudes.push(lat - latitudeDelta, lat + latitudeDelta);
    longitudes.push(lng - longitudeDelta, lng + longitudeDelta);
  }
  return {
    southWest: { lat: Math.min(...latitudes), lng: Math.min(...longitudes) },
    northEast: { lat: Math.max(...latitudes), lng: Math.max(...longitudes) },
  };
}
