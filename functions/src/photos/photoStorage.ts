import {
  CommandError,
  isPhotoExpired,
  MAX_PHOTO_BYTES,
  UNATTACHED_PHOTO_TTL_MS,
  type PhotoAccess,
  type PhotoReader,
  type PhotoVariant,
} from '@kezek/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { getPrivateCollection } from '../database/collections';
import { getOptionalDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 1_000_000;
const JPEG_SIGNATURE_HEX = 'ffd8ff';
const MAX_DELETIONS_PER_UPLOAD = 3;

type PhotoScope = Pick<BusinessContext, 'firestore' | 'business'>;
type PhotoWriteContext = PhotoScope & Pick<BusinessContext, 'transaction' | 'nowMs'>;

export interface StoredPhoto extends PhotoAccess {
  id: string;
  chunkCount: number;
}

interface PhotoChunk {
  bytes: Uint8Array;
}

interface NewPhoto {
  id: string;
  bytes: Buffer;
  /** Null for the platform or the server itself. */
  uploaderId: string | null;
  /** Stores the photo as already attached. */
  reader?: PhotoReader;
}

export function getPhotoCollection({ firestore, business }: PhotoScope): CollectionReference<StoredPhoto, StoredPhoto> {
  return getPrivateCollection<StoredPhoto>(firestore, business.id, 'photos');
}

function getChunkRef(scope: PhotoScope, photoId: string, suffix: number | 'thumbnail'): DocumentReference<PhotoChunk> {
  return getPrivateCollection<PhotoChunk>(scope.firestore, scope.business.id, 'photoChunks').doc(
    `${photoId}.${suffix}`,
  );
}

function listChunkRefs(scope: PhotoScope, photo: StoredPhoto): DocumentReference<PhotoChunk>[] {
  return Array.from({ length: photo.chunkCount }, (_, index) => getChunkRef(scope, photo.id, index));
}

function assertJpeg(bytes: Buffer, variant: PhotoVariant): void {
  const maximum = MAX_PHOTO_BYTES[variant];

  if (bytes.length > maximum) {
    throw new CommandError('input_too_large', `The image has ${bytes.length} bytes, expected at most ${maximum}.`, {
      field: 'body',
      maximum,
    });
  }
  if (bytes.toString('hex', 0, 3) !== JPEG_SIGNATURE_HEX) {
    throw new CommandError('photo_not_jpeg', 'The body must be a JPEG file, sent with "Content-Type: image/jpeg".');
  }
}

/** Only writes. Refuses `bytes` that are not a JPEG of at most 2 MB. */
export function storePhoto(context: PhotoWriteContext, { id, bytes, uploaderId, reader }: NewPhoto): void {
  assertJpeg(bytes, 'full');

  const photo: StoredPhoto = {
    id,
    uploaderId,
    readers: reader ? [reader] : [],
    expiresAtMs: reader ? null : context.nowMs + UNATTACHED_PHOTO_TTL_MS,
    chunkCount: Math.ceil(bytes.length / CHUNK_BYTES),
  };
  context.transaction.set(getPhotoCollection(context).doc(id), photo);
  listChunkRefs(context, photo).forEach((chunkRef, index) => {
    context.transaction.set(chunkRef, { bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) });
  });
}

export function storeThumbnail(context: PhotoWriteContext, photoId: string, bytes: Buffer): void {
  assertJpeg(bytes, 'thumbnail');
  context.transaction.set(getChunkRef(context, photoId, 'thumbnail'), { bytes });
}

/** Reads outside any transaction, and checks no access. */
export async function findPhoto(scope: PhotoScope, photoId: string): Promise<StoredPhoto | undefined> {
  return (await getPhotoCollection(scope).doc(photoId).get()).data();
}

/** Reads outside any transaction. A photo that was stored with no thumbnail is returned in full. */
export async function readPhotoBytes(
  scope: PhotoScope,
  photo: StoredPhoto,
  variant: PhotoVariant = 'full',
): Promise<Buffer> {
  const chunkRefs = variant === 'full' ? listChunkRefs(scope, photo) : [getChunkRef(scope, photo.id, 'thumbnail')];
  const snapshots = await scope.firestore.getAll(...chunkRefs);

  if (variant === 'thumbnail' && !snapshots[0]?.exists) return readPhotoBytes(scope, photo, 'full');
  return Buffer.concat(snapshots.map((snapshot) => snapshot.get('bytes')));
}

/**
 * Deletes a few photos that were never attached. A TTL policy would need an expiry on every chunk, and clearing
 * those for a checklist's photos could exceed a transaction's 10 MiB.
 */
export async function deleteExpiredPhotos(scope: PhotoScope, nowMs: number): Promise<void> {
  const query = getPhotoCollection(scope).where('expiresAtMs', '<=', nowMs).limit(MAX_DELETIONS_PER_UPLOAD);

  for (const { ref: photoRef } of (await query.get()).docs) {
    await scope.firestore.runTransaction(async (transaction) => {
      // The photo may have been uploaded again since the query.
      const photo = await getOptionalDocument(transaction, photoRef);
      if (!photo || !isPhotoExpired(photo, nowMs)) return;

      transaction.delete(photoRef).delete(getChunkRef(scope, photo.id, 'thumbnail'));
      listChunkRefs(scope, photo).forEach((chunkRef) => transaction.delete(chunkRef));
    });
  }
}
