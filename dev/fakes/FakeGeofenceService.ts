export class FakeGeofenceService {}
