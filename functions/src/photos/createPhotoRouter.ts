import { idSchema, MAX_PHOTO_BYTES, parseInput, type PhotoVariant } from '@kezek/domain';
import { raw, Router, type Request } from 'express';
import type { Auth } from 'firebase-admin/auth';
import { z } from 'zod';
import { getBearerToken } from '../http/getBearerToken';
import type { Backend } from '../pipeline/context';
import { authenticatePhotoCaller } from './authenticatePhotoCaller';
import { downloadPhoto } from './downloadPhoto';
import { uploadPhoto } from './uploadPhoto';

const PHOTO_ROUTES: { path: string; variant: PhotoVariant }[] = [
  { path: '/photos/:photoId', variant: 'full' },
  { path: '/photos/:photoId/thumbnail', variant: 'thumbnail' },
];

const DOWNLOAD_HEADERS = {
  'Content-Type': 'image/jpeg',
  'X-Content-Type-Options': 'nosniff',
  // A phone can be shared, so no copy may outlive the session in its HTTP cache.
  'Cache-Control': 'no-store',
};

const photoPathSchema = z.object({ photoId: idSchema });

/** Cloud Functions has already read an `image/jpeg` body into a Buffer; elsewhere `raw` does. */
function getBodyBytes(request: Request): Buffer {
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

export function createPhotoRouter({ firestore, getNowMs }: Backend, auth: Auth): Router {
  const router = Router();
  const parseJpegBody = raw({ type: 'image/jpeg', limit: MAX_PHOTO_BYTES.full });

  for (const { path, variant } of PHOTO_ROUTES) {
    router.put(path, parseJpegBody, async (request, response) => {
      const caller = await authenticatePhotoCaller(firestore, auth, getBearerToken(request));
      const { photoId } = parseInput(photoPathSchema, request.params);

      await uploadPhoto(
        { ...caller, firestore, nowMs: getNowMs() },
        { photoId, variant, bytes: getBodyBytes(request) },
      );
      response.json({ photoId });
    });

    router.get(path, async (request, response) => {
      const caller = await authenticatePhotoCaller(firestore, auth, getBearerToken(request));
      const { photoId } = parseInput(photoPathSchema, request.params);

      const bytes = await downloadPhoto({ ...caller, firestore, nowMs: getNowMs() }, { photoId, variant });
      response.set(DOWNLOAD_HEADERS).send(bytes);
    });
  }

  return router;
}
