import type { Services } from '@kezek/app/src/services/Services';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDeviceService } from './FakeDeviceService';
import { FakeGeofenceService } from './FakeGeofenceService';
import { FakeLocationService } from './FakeLocationService';
import { FakeMapService } from './FakeMapService';
import { FakeNetworkService } from './FakeNetworkService';
import { FakePhotoService } from './FakePhotoService';
import { FakePushGateway } from './FakePushGateway';
import { FakeScannerService } from './FakeScannerService';
import { FakeStorage } from './FakeStorage';

export interface FakeServices extends Omit<Services, 'firebase'> {
  storage: FakeStorage;
  network: FakeNetworkService;
  device: FakeDeviceService;
  push: FakePushGateway;
  location: FakeLocationService;
  geofences: FakeGeofenceService;
  scanner: FakeScannerService;
  photos: FakePhotoService;
  map: FakeMapService;
}

/** Scriptable replacements for the device. Firebase is never faked. */
export function createFakeServices(): FakeServices {
  return {
    storage: new FakeStorage(),
    network: new FakeNetworkService(),
    device: new FakeDeviceService(),
    push: new FakePushGateway(),
    location: new FakeLocationService(),
    geofences: new FakeGeofenceService(),
    scanner: new FakeScannerService(),
    photos: new FakePhotoService(),
    map: new FakeMapService(),
    DateTimePicker: FakeDateTimePicker,
  };
}
