import type { Geofence, GeofenceService } from '@kezek/app/src/services/GeofenceService';
import { FakePermission } from './FakePermission';

export class FakeGeofenceService extends FakePermission implements GeofenceService {
  registeredGeofences: Geofence[] = [];

  constructor() {
    super();
    this.permissionStatus = 'requestable';
  }

  async setGeofences(geofences: Geofence[]): Promise<void> {
    this.registeredGeofences = geofences;
  }
}
