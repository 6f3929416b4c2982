import { calculateDistanceMeters, calculateMapBounds, type Circle, type MapBounds } from '@kezek/domain';

const SITE_MARGIN_RATIO = 1.25;
const NEIGHBOR_DISTANCE_METERS = 700;

/** Central Almaty, shown when there are no sites and the phone's position is unknown. */
export const DEFAULT_MAP_BOUNDS = calculateMapBounds([{ lat: 43.24, lng: 76.92, radiusM: 3000 }]);

export function calculateSiteBounds(site: Circle): MapBounds {
  return calculateMapBounds([{ ...site, radiusM: site.radiusM * SITE_MARGIN_RATIO }]);
}

/** Shows `site` together with those of `sites` that are within a short walk of it. */
export function calculateNeighborhoodBounds(site: Circle, sites: readonly Circle[]): MapBounds {
  const nearbySites = sites.filter((other) => calculateDistanceMeters(site, other) <= NEIGHBOR_DISTANCE_METERS);
  return nearbySites.length > 1 ? calculateMapBounds(nearbySites) : calculateSiteBounds(site);
}
