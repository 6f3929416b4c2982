import { calculateDistanceMeters, findContainingCircle, isReliablePosition } from './geo';

test('measures one degree of latitude as 111.2 km', () => {
  expect(Math.round(calculateDistanceMeters({ lat: 43, lng: 77 }, { lat: 44, lng: 77 }))).toBe(111_195);
});

test('measures across the antimeridian', () => {
  expect(Math.round(calculateDistanceMeters({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }))).toBe(222);
});

test.each([
  [100, false, true],
  [101, false, false],
  [0, false, false],
  [null, false, false],
  [8, true, false],
])('judges accuracy %s with mocked=%s as reliable=%s', (accuracy, mocked, expectedResult) => {
  expect(isReliablePosition({ lat: 0, lng: 0, accuracy, mocked })).toBe(expectedResult);
});

test('chooses the nearest of overlapping circles', () => {
  const circles = [
    { id: 'far', lat: 0.002, lng: 0, radiusM: 500 },
    { id: 'near', lat: 0.001, lng: 0, radiusM: 200 },
  ];

  expect(findContainingCircle(circles, { lat: 0, lng: 0 }).id).toBe('near');
});
