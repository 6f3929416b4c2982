import type { Circle } from '@kezek/domain';
import type { DevicePermission } from './DevicePermission';
import type { PushMessage } from './PushGateway';

interface GeofencePeriod {
  startMs: number;
  /** Exclusive. */
  endMs: number;
  /** Presented on the first entry within the period, even if the app is not running. */
  message: PushMessage;
}

export interface Geofence extends Circle {
  id: string;
  /** An entry outside all of them presents nothing. */
  periods: GeofencePeriod[];
}

/** Its permission is background location, which the system grants only after foreground location. */
export interface GeofenceService extends DevicePermission {
  /** Replaces all geofences. An empty list stops monitoring, and needs no permission. */
  setGeofences(geofences: Geofence[]): Promise<void>;
}
