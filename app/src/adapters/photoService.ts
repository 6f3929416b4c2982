import type { PhotoService } from '../services/PhotoService';

export const photoService: PhotoService = {};
