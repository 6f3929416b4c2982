import { MAP_FIT_PADDING, type MapInsets } from '@kezek/app/src/services/MapService';
import type { Coordinates, MapBounds } from '@kezek/domain';
import { createPosition, RESTAURANT_SITE } from '../../fixtures/positions';

const ORIGIN: Coordinates = RESTAURANT_SITE;
const UNIT_OFFSET = createPosition(ORIGIN, 1, 1);
const DEGREES_PER_METER = { lat: UNIT_OFFSET.lat - ORIGIN.lat, lng: UNIT_OFFSET.lng - ORIGIN.lng };
const MIN_VIEWPORT_SIZE = 60;

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** An equirectangular projection, true to scale at the seeded restaurant, whose screen position is `x` and `y`. */
export interface Camera extends ScreenPoint {
  pointsPerMeter: number;
}

export function projectPoint({ x, y, pointsPerMeter }: Camera, { lat, lng }: Coordinates): ScreenPoint {
  return {
    x: x + ((lng - ORIGIN.lng) / DEGREES_PER_METER.lng) * pointsPerMeter,
    y: y - ((lat - ORIGIN.lat) / DEGREES_PER_METER.lat) * pointsPerMeter,
  };
}

export function unprojectPoint(camera: Camera, { x, y }: ScreenPoint): Coordinates {
  return {
    lat: ORIGIN.lat - ((y - camera.y) / camera.pointsPerMeter) * DEGREES_PER_METER.lat,
    lng: ORIGIN.lng + ((x - camera.x) / camera.pointsPerMeter) * DEGREES_PER_METER.lng,
  };
}

export function fitCamera(bounds: MapBounds, size: ViewSize, insets: MapInsets = { top: 0, bottom: 0 }): Camera {
  const top = insets.top + MAP_FIT_PADDING.top;
  const width = Math.max(size.width - MAP_FIT_PADDING.left - MAP_FIT_PADDING.right, MIN_VIEWPORT_SIZE);
  const height = Math.max(size.height - top - insets.bottom - MAP_FIT_PADDING.bottom, MIN_VIEWPORT_SIZE);
  const southWest = projectPoint({ x: 0, y: 0, pointsPerMeter: 1 }, bounds.southWest);
  const northEast = projectPoint({ x: 0, y: 0, pointsPerMeter: 1 }, bounds.northEast);
  const pointsPerMeter = Math.min(width / (northEast.x - southWest.x), height / (southWest.y - northEast.y));

  return {
    x: size.width / 2 - ((southWest.x + northEast.x) / 2) * pointsPerMeter,
    y: top + height / 2 - ((southWest.y + northEast.y) / 2) * pointsPerMeter,
    pointsPerMeter,
  };
}

/** Keeps `focus` at the same screen position. */
export function zoomCamera(camera: Camera, factor: number, focus: ScreenPoint): Camera {
  return {
    x: focus.x + (camera.x - focus.x) * factor,
    y: focus.y + (camera.y - focus.y) * factor,
    pointsPerMeter: camera.pointsPerMeter * factor,
  };
}
