import type { MapService } from '@kezek/app/src/services/MapService';

export class FakeMapService implements MapService {
  isAvailable = true;
  readonly MapView = (): null => null;
}
