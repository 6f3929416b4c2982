import type { LocationReading, LocationService } from '@kezek/app/src/services/LocationService';
import { createPosition, RESTAURANT_SITE } from '../fixtures/positions';
import { Emitter } from './Emitter';
import { FakePermission } from './FakePermission';

/** Starts inside the seeded restaurant's radius. */
export class FakeLocationService extends FakePermission implements LocationService {
  private reading: LocationReading = { position: createPosition(RESTAURANT_SITE, -24, 32) };
  private readonly readings = new Emitter<LocationReading>();

  get isWatching(): boolean {
    return this.readings.listenerCount > 0;
  }

  async getCurrentPosition(): Promise<LocationReading> {
    return this.reading;
  }

  watchPosition(listener: (reading: LocationReading) => void): () => void {
    listener(this.reading);
    return this.readings.subscribe(listener);
  }

  setReading(reading: LocationReading): void {
    this.reading = reading;
    this.readings.emit(reading);
  }
}
