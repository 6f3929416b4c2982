import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import type { Services } from '../services/Services';
import { deviceService } from './deviceService';
import { geofenceService } from './geofenceService';
import { locationService } from './locationService';
import { mapService } from './mapService';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { networkService } from './networkService';
import { photoService } from './photoService';
import { pushGateway } from './pushGateway';
import { scannerService } from './scannerService';

export const phoneAuthPersistence = getReactNativePersistence(AsyncStorage);

/** The real implementation of every service but Firebase, whose address the entry point chooses. */
export const phoneServices: Omit<Services, 'firebase'> = {
  storage: AsyncStorage,
  network: networkService,
  device: deviceService,
  push: pushGateway,
  location: locationService,
  geofences: geofenceService,
  scanner: scannerService,
  photos: photoService,
  map: mapService,
  DateTimePicker: NativeDateTimePicker,
};
