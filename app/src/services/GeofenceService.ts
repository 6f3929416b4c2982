export type GeofenceService = object;
