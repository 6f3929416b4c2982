import { canAttachPhoto, CommandError, type PhotoReader } from '@kezek/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { BusinessContext } from '../pipeline/context';
import { getPhotoCollection, type StoredPhoto } from './photoStorage';

/** The read half of attaching: requires that the actor, an employee or the platform, uploaded each photo. */
export async function loadUploadedPhotos(context: BusinessContext, photoIds: string[]): Promise<StoredPhoto[]> {
  if (photoIds.length === 0) return [];

  const photoRefs = [...new Set(photoIds)].map((photoId) => getPhotoCollection(context).doc(photoId));
  const snapshots = await context.transaction.getAll(...photoRefs);

  return snapshots.map((snapshot) => {
    const photo = snapshot.data();

    if (!photo || !canAttachPhoto(context, photo)) {
      throw new CommandError(
        'photo_not_uploaded',
        `Photo ${snapshot.id} was not uploaded by the caller, or has expired.`,
      );
    }
    return photo;
  });
}

/** The write half: keeps `photos` permanently and lets `reader` download them. */
export function attachPhotos(context: BusinessContext, photos: StoredPhoto[], reader: PhotoReader): void {
  for (const photo of photos) {
    context.transaction.update(getPhotoCollection(context).doc(photo.id), {
      readers: FieldValue.arrayUnion(reader),
      expiresAtMs: null,
    });
  }
}
