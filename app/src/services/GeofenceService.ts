import type { Circle } from '@kezek/domain';
import type { DevicePermission } from './DevicePermission';
import type { PushMessage } from './PushGateway';

export interface Geofence extends Circle {
  /** Presented on entry, once for each `message.id`, even if the app is not running. */
  message: PushMessage;
  /** After this instant, entry presents nothing. */
  expiresAt: number;
}

/** Its permission is background location, which the system grants only after foreground location. */
export interface GeofenceService extends DevicePermission {
  /** Replaces all geofences. An empty list stops monitoring, and needs no permission. */
  setGeofences(geofences: Geofence[]): Promise<void>;
}
