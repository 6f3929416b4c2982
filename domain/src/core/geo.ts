import { z } from 'zod';

const EARTH_RADIUS_METERS = 6_371_000;
const MAX_POSITION_ACCURACY_METERS = 100;

export const coordinatesSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const positionSchema = coordinatesSchema.extend({
  /** Radius of uncertainty in meters; null when the phone does not report one. */
  accuracy: z.number().min(-1).max(EARTH_RADIUS_METERS).nullable(),
  mocked: z.boolean(),
});
export type Position = z.infer<typeof positionSchema>;

export interface Circle extends Coordinates {
  radiusM: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function isReliablePosition({ accuracy, mocked }: Position): boolean {
  return !mocked && accuracy !== null && accuracy > 0 && accuracy <= MAX_POSITION_ACCURACY_METERS;
}

export function isWithinRadius(point: Coordinates, circle: Circle): boolean {
  return calculateDistanceMeters(point, circle) <= circle.radiusM;
}

export function sortByDistance<Item extends Coordinates>(items: readonly Item[], origin: Coordinates): Item[] {
  return items
    .map((item) => ({ item, distanceMeters: calculateDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}

/** Where circles overlap, returns the one with the nearest centre. */
export function findContainingCircle<Item extends Circle>(
  circles: readonly Item[],
  point: Coordinates,
): Item | undefined {
  return sortByDistance(circles, point).find((circle) => isWithinRadius(point, circle));
}
