import { canReadPhoto, CommandError, type PhotoVariant } from '@kezek/domain';
import type { BusinessContext } from '../pipeline/context';
import { findPhoto, readPhotoBytes } from './photoStorage';

export async function downloadPhoto(
  caller: Omit<BusinessContext, 'transaction' | 'collections'>,
  { photoId, variant }: { photoId: string; variant: PhotoVariant },
): Promise<Buffer> {
  const photo = await findPhoto(caller, photoId);

  if (!photo) {
    throw new CommandError('not_found', `Business ${caller.business.id} has no photo "${photoId}".`);
  }
  if (!canReadPhoto(caller, photo)) {
    throw new CommandError('permission_denied', `The caller may not read the record of photo ${photoId}.`);
  }
  return readPhotoBytes(caller, photo, variant);
}
