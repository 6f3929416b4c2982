import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapService } from '../services/MapService';
import { GoogleMapView } from './map/GoogleMapView';

export const mapService: MapService = {
  // Android crashes when a Google map is created without a key.
  isAvailable: Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true,
  MapView: GoogleMapView,
};
