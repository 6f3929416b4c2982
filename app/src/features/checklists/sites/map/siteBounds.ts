import {
  calculateDistanceMeters,
  calculateMapBounds,
  type Circle,
  type Coordinates,
  type MapBounds,
} from '@kezek/domain';

const SITE_MARGIN_RATIO = 1.25;
const NEIGHBOR_DISTANCE_METERS = 700;

/** Central Almaty, shown while no site is loaded and the phone's position is unknown. */
export const DEFAULT_MAP_BOUNDS = calculateMapBounds([{ lat: 43.24, lng: 76.92, radiusM: 3000 }]);

/** Contains `site` with a margin, and those of `neighbors` that are within NEIGHBOR_DISTANCE_METERS of it. */
export function calculateSiteBounds(site: Circle, neighbors: readonly Coordinates[] = []): MapBounds {
  return calculateMapBounds([
    { ...site, radiusM: site.radiusM * SITE_MARGIN_RATIO },
    ...neighbors.filter((neighbor) => calculateDistanceMeters(site, neighbor) <= NEIGHBOR_DISTANCE_METERS),
  ]);
}
