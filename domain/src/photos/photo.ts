import { z } from 'zod';
import { DAY_MS, idSchema } from '../core';

export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_THUMBNAIL_SIDE_PIXELS = 360;
export const PHOTO_JPEG_QUALITY = 0.7;
/** For one checklist item, request or comment. */
export const MAX_PHOTO_COUNT = 10;
export const UNATTACHED_PHOTO_TTL_MS = 7 * DAY_MS;

export type PhotoVariant = 'full' | 'thumbnail';

export const MAX_PHOTO_BYTES: Record<PhotoVariant, number> = { full: 2_000_000, thumbnail: 200_000 };

export type PhotoErrorCode = 'photo_not_jpeg' | 'photo_not_uploaded' | 'photo_unreadable';

export const photoIdsSchema = z.array(idSchema).max(MAX_PHOTO_COUNT);

interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down until its longer side is `maxSidePixels`. A smaller image is never enlarged. */
export function fitImageSize({ width, height }: ImageSize, maxSidePixels: number): ImageSize {
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The path at which a photo is uploaded and downloaded. */
export function getPhotoPath(photoId: string, variant: PhotoVariant): string {
  return `/api/v1/photos/${photoId}${variant === 'thumbnail' ? '/thumbnail' : ''}`;
}
