import type { GeofenceService } from '../services/GeofenceService';

export const geofenceService: GeofenceService = {};
