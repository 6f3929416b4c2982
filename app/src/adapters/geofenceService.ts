import { MODULE_NAMES } from '@kezek/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { z } from 'zod';
import { readStoredValue, writeStoredValue } from '../data/storedValues';
import type { Geofence, GeofenceService } from '../services/GeofenceService';
import { pushGateway } from './pushGateway';
import { toPermissionStatus } from './toPermissionStatus';

const TASK_NAME = 'site-reminders';
const DIGEST_KEY = 'geofences/digest';
const PRESENTED_IDS_KEY = 'geofences/presentedIds';
const MAX_PRESENTED_ID_COUNT = 100;
/** Phones detect geofences by Wi-Fi and cell position, which misses smaller circles. */
const MIN_GEOFENCE_RADIUS_METERS = 100;

const periodSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  message: z.object({ id: z.string(), title: z.string(), body: z.string(), module: z.enum(MODULE_NAMES) }),
});

/** What the task needs to present a message. It runs with no screens, session or translations. */
const digestSchema = z.array(z.object({ id: z.string(), periods: z.array(periodSchema) }));

interface GeofenceEvent {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

let lastOperation: Promise<void> = Promise.resolve();

/** Each operation reads stored state and then changes it, so they must not interleave. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

/** Registering a geofence fires Enter if the phone is already inside it, so the same entry is reported repeatedly. */
async function presentMessageOnce(geofenceId: string | undefined): Promise<void> {
  const [digest = [], presentedIds = []] = await Promise.all([
    readStoredValue(AsyncStorage, DIGEST_KEY, digestSchema),
    readStoredValue(AsyncStorage, PRESENTED_IDS_KEY, z.array(z.string())),
  ]);
  const nowMs = Date.now();
  const periods = digest.find(({ id }) => id === geofenceId)?.periods;
  const message = periods?.find(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs)?.message;
  if (!message || presentedIds.includes(message.id)) return;

  await pushGateway.present(message);
  await writeStoredValue(AsyncStorage, PRESENTED_IDS_KEY, [...presentedIds, message.id].slice(-MAX_PRESENTED_ID_COUNT));
}

function toRegion({ id, lat, lng, radiusM }: Geofence): Location.LocationRegion {
  return {
    identifier: id,
    latitude: lat,
    longitude: lng,
    radius: Math.max(radiusM, MIN_GEOFENCE_RADIUS_METERS),
    notifyOnEnter: true,
    notifyOnExit: false,
  };
}

async function replaceGeofences(geofences: Geofence[]): Promise<void> {
  await writeStoredValue(AsyncStorage, DIGEST_KEY, geofences);

  if (geofences.length > 0) {
    await Location.startGeofencingAsync(TASK_NAME, geofences.map(toRegion));
  } else if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    // On Android, Location.stopGeofencingAsync throws once background permission has been revoked.
    await TaskManager.unregisterTaskAsync(TASK_NAME);
  }
}

// The system starts the bundle without rendering the app, so the task must be defined at module scope.
TaskManager.defineTask<GeofenceEvent>(TASK_NAME, async ({ data, error }) => {
  if (error || data.eventType !== Location.GeofencingEventType.Enter) return;
  await enqueueOperation(() => presentMessageOnce(data.region.identifier));
});

export const geofenceService: GeofenceService = {
  getPermissionStatus: () => Location.getBackgroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Location.requestBackgroundPermissionsAsync().then(toPermissionStatus),
  setGeofences: (geofences) => enqueueOperation(() => replaceGeofences(geofences)),
};
