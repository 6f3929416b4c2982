import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { geofenceService } from './geofenceService';
import { pushGateway } from './pushGateway';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-location', () => ({ GeofencingEventType: { Enter: 1, Exit: 2 }, startGeofencingAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('./pushGateway', () => ({ pushGateway: { present: jest.fn() } }));

const [[, executeTask]] = jest.mocked(TaskManager.defineTask).mock.calls;

const MESSAGE = { id: 'hall-monday', module: 'checklists', title: 'You are near Hall', body: 'Not sent yet: Closing' };
const GEOFENCE = { lat: 43.2, lng: 76.9, radiusM: 150, message: MESSAGE, expiresAt: Date.UTC(2100, 0, 1) };

function emitGeofenceEvent(identifier, eventType = Location.GeofencingEventType.Enter) {
  return executeTask({ data: { eventType, region: { identifier } }, error: null });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test.each([
  [150, 150],
  [20, 100],
])('monitors entry into a %i m site with a %i m region', async (radiusM, radius) => {
  await geofenceService.setGeofences([{ ...GEOFENCE, radiusM }]);

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith('site-reminders', [
    { identifier: 'hall-monday', latitude: 43.2, longitude: 76.9, radius, notifyOnEnter: true, notifyOnExit: false },
  ]);
});

test.each([
  [true, 1],
  [false, 0],
])('unregisters the task for an empty list only if it is registered (%s)', async (isRegistered, expectedCallCount) => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);

  await geofenceService.setGeofences([]);

  expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test('presents the message once for simultaneous entries', async () => {
  await geofenceService.setGeofences([GEOFENCE]);

  await Promise.all([emitGeofenceEvent('hall-monday'), emitGeofenceEvent('hall-monday')]);

  expect(jest.mocked(pushGateway.present).mock.calls).toEqual([[MESSAGE]]);
});

test.each([
  ['the same period', 'hall-monday', 1],
  ['the next period', 'hall-tuesday', 2],
])('presents once a period when the site is registered again for %s', async (_description, id, expectedCount) => {
  await geofenceService.setGeofences([GEOFENCE]);
  await emitGeofenceEvent('hall-monday');
  await geofenceService.setGeofences([{ ...GEOFENCE, message: { ...MESSAGE, id } }]);

  await emitGeofenceEvent(id);

  expect(pushGateway.present).toHaveBeenCalledTimes(expectedCount);
});

test('presents nothing on exit', async () => {
  await geofenceService.setGeofences([GEOFENCE]);

  await emitGeofenceEvent('hall-monday', Location.GeofencingEventType.Exit);

  expect(pushGateway.present).not.toHaveBeenCalled();
});

test.each([
  ['has expired', [{ ...GEOFENCE, expiresAt: 1 }]],
  ['was removed', []],
])('presents nothing for a geofence that %s', async (_description, geofences) => {
  await geofenceService.setGeofences([GEOFENCE]);
  await geofenceService.setGeofences(geofences);

  await emitGeofenceEvent('hall-monday');

  expect(pushGateway.present).not.toHaveBeenCalled();
});
