import { calculateDistanceMeters } from '../../core';
import { calculateMapBounds } from './mapBounds';

function measureBounds({ southWest, northEast }) {
  return {
    widthMeters: Math.round(calculateDistanceMeters(southWest, { ...southWest, lng: northEast.lng })),
    heightMeters: Math.round(calculateDistanceMeters(southWest, { ...southWest, lat: northEast.lat })),
  };
}

test('bounds a circle by its diameter in both directions', () => {
  const bounds = calculateMapBounds([{ lat: 43.2452, lng: 76.9456, radiusM: 250 }]);

  expect(measureBounds(bounds)).toEqual({ widthMeters: 500, heightMeters: 500 });
});

test('gives a point with no radius an area around it', () => {
  const bounds = calculateMapBounds([{ lat: 43.2452, lng: 76.9456 }]);

  expect(measureBounds(bounds)).toEqual({ widthMeters: 120, heightMeters: 120 });
});

test('includes the radius of the outermost circles', () => {
  const bounds = calculateMapBounds([
    { lat: 43.24, lng: 76.9, radiusM: 100 },
    { lat: 43.25, lng: 76.9, radiusM: 200 },
  ]);

  expect(measureBounds(bounds)).toEqual({ widthMeters: 400, heightMeters: 1412 });
});
