import { createContext, use } from 'react';
import type { DateTimePickerComponent } from './DateTimePicker';
import type { DeviceService } from './DeviceService';
import type { FirebaseServices } from './FirebaseServices';
import type { GeofenceService } from './GeofenceService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationService } from './LocationService';
import type { MapService } from './MapService';
import type { NetworkService } from './NetworkService';
import type { PhotoService } from './PhotoService';
import type { PushGateway } from './PushGateway';
import type { ScannerService } from './ScannerService';

/** Everything that touches the device or a network address. An entry point creates it and passes it to `App`. */
export interface Services {
  firebase: FirebaseServices;
  storage: KeyValueStorage;
  network: NetworkService;
  device: DeviceService;
  push: PushGateway;
  location: LocationService;
  geofences: GeofenceService;
  scanner: ScannerService;
  photos: PhotoService;
  map: MapService;
  DateTimePicker: DateTimePickerComponent;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
