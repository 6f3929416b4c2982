import type { MapService } from '../services/MapService';

export const mapService: MapService = {};
