import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import type { LocationReading, LocationService } from '../services/LocationService';
import { toPermissionStatus } from './toPermissionStatus';

// expo-location has no timeout, and its default accuracy is about 100 m.
const POSITION_TIMEOUT_MS = 12_000;
const POSITION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
};
const WATCH_OPTIONS: Location.LocationOptions = { ...POSITION_OPTIONS, timeInterval: 3000, distanceInterval: 0 };

function toReading({ coords, mocked }: Location.LocationObject): LocationReading {
  return {
    position: { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, mocked: mocked === true },
  };
}

async function getCurrentPosition(): Promise<LocationReading> {
  if (!(await Location.hasServicesEnabledAsync())) return { failure: 'services_off' };

  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced')
    return { failure: 'approximate' };

  try {
    return toReading(
      await pTimeout(Location.getCurrentPositionAsync(POSITION_OPTIONS), { milliseconds: POSITION_TIMEOUT_MS }),
    );
  } catch {
    return { failure: 'timeout' };
  }
}

function watchPosition(listener: (reading: LocationReading) => void): () => void {
  let isWatching = true;
  let hasPosition = false;

  // The watcher is silent when it has no fix, so a single request supplies the cause.
  void getCurrentPosition().then((reading) => {
    if (isWatching && !hasPosition) listener(reading);
  });
  const subscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
    hasPosition = true;
    listener(toReading(location));
  }).catch(() => undefined);

  return () => {
    isWatching = false;
    void subscription.then((watcher) => watcher?.remove());
  };
}

export const locationService: LocationService = {
  getPermissionStatus: () => Location.getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionStatus),
  getCurrentPosition,
  watchPosition,
};
