import { CommandError, isPhotoUploader, type PhotoVariant } from '@kezek/domain';
import { getOptionalDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';
import { deleteExpiredPhotos, getPhotoCollection, storePhoto, storeThumbnail } from './photoStorage';

/** The client chooses `photoId`, so a repeated upload stores one photo. An attached photo never changes. */
export async function uploadPhoto(
  caller: Omit<BusinessContext, 'transaction' | 'collections'>,
  { photoId, variant, bytes }: { photoId: string; variant: PhotoVariant; bytes: Buffer },
): Promise<void> {
  await caller.firestore.runTransaction(async (transaction) => {
    const context = { ...caller, transaction };
    const photo = await getOptionalDocument(transaction, getPhotoCollection(caller).doc(photoId));

    if (photo && !isPhotoUploader(caller, photo)) {
      throw new CommandError('permission_denied', `Photo ${photoId} was uploaded by another caller.`);
    }
    if (!photo && variant === 'thumbnail') {
      throw new CommandError('photo_not_uploaded', `Photo ${photoId} must be uploaded before its thumbnail.`);
    }
    if (photo?.readers.length) return;

    if (variant === 'thumbnail') storeThumbnail(context, photoId, bytes);
    else storePhoto(context, { id: photoId, bytes, uploaderId: caller.employee?.id ?? null });
  });

  if (variant === 'full') await deleteExpiredPhotos(caller, caller.nowMs);
}
