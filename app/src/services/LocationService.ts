import type { Position } from '@kezek/domain';
import type { DevicePermission } from './DevicePermission';

export type LocationFailure = 'services_off' | 'approximate' | 'timeout';

export type LocationReading = { position: Position } | { failure: LocationFailure };

/** Foreground location. */
export interface LocationService extends DevicePermission {
  getCurrentPosition(): Promise<LocationReading>;
  /** Returns a function that stops watching. */
  watchPosition(listener: (reading: LocationReading) => void): () => void;
}
