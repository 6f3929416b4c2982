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

const MONDAY_MESSAGE = { id: 'hall-monday', module: 'checklists', title: 'You are near Hall', body: 'Closing' };
const TUESDAY_MESSAGE = { ...MONDAY_MESSAGE, id: 'hall-tuesday' };
const GEOFENCE = {
  id: 'hall',
  lat: 43.2,
  lng: 76.9,
  radiusM: 150,
  periods: [
    { startMs: 1000, endMs: 2000, message: MONDAY_MESSAGE },
    { startMs: 2000, endMs: 3000, message: TUESDAY_MESSAGE },
  ],
};

function setClock(nowMs) {
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}

function emitGeofenceEvent(identifier, eventType = Location.GeofencingEventType.Enter) {
  return executeTask({ data: { eventType, region: { identifier } }, error: null });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  setClock(1000);
});

test.each([
  [150, 150],
  [20, 100],
])('monitors entry into a %i m site with a %i m region', async (radiusM, radius) => {
  await geofenceService.setGeofences([{ ...GEOFENCE, radiusM }]);

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith('site-reminders', [
    { identifier: 'hall', latitude: 43.2, longitude: 76.9, radius, notifyOnEnter: true, notifyOnExit: false },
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

  await Promise.all([emitGeofenceEvent('hall'), emitGeofenceEvent('hall')]);

  expect(jest.mocked(pushGateway.present).mock.calls).toEqual([[MONDAY_MESSAGE]]);
});

test('presents nothing more when the geofence is registered again within the period', async () => {
  await geofenceService.setGeofences([GEOFENCE]);
  await emitGeofenceEvent('hall');
  await geofenceService.setGeofences([GEOFENCE]);

  await emitGeofenceEvent('hall');

  expect(pushGateway.present).toHaveBeenCalledTimes(1);
});

test("presents the next period's message with no new registration", async () => {
  await geofenceService.setGeofences([GEOFENCE]);
  await emitGeofenceEvent('hall');
  setClock(2000);

  await emitGeofenceEvent('hall');

  expect(jest.mocked(pushGateway.present).mock.calls).toEqual([[MONDAY_MESSAGE], [TUESDAY_MESSAGE]]);
});

test('presents nothing on exit', async () => {
  await geofenceService.setGeofences([GEOFENCE]);

  await emitGeofenceEvent('hall', Location.GeofencingEventType.Exit);

  expect(pushGateway.present).not.toHaveBeenCalled();
});

test.each([999, 3000])('presents nothing at %i ms, outside every period', async (nowMs) => {
  await geofenceService.setGeofences([GEOFENCE]);
  setClock(nowMs);

  await emitGeofenceEvent('hall');

  expect(pushGateway.present).not.toHaveBeenCalled();
});

test('presents nothing for a geofence that was removed', async () => {
  await geofenceService.setGeofences([GEOFENCE]);
  await geofenceService.setGeofences([]);

  await emitGeofenceEvent('hall');

  expect(pushGateway.present).not.toHaveBeenCalled();
});
