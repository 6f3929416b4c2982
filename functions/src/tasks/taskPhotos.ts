import { CommandError, DAY_MS, isPhotoExpired, isTaskSyncErrorCode, MAX_PHOTO_BYTES } from '@kezek/domain';
import { hashSha256 } from '../common/secrets';
import { loadUploadedPhotos } from '../photos/attachPhotos';
import { deleteExpiredPhotos, findPhoto, readPhotoBytes, storePhoto } from '../photos/photoStorage';
import { runTaskTransaction, type TaskContext } from './taskContext';
import type { ExternalAttachment } from './TaskService';

const MAX_COPIED_PHOTO_COUNT = 30;

/** The photos stay unattached and expire, because the task service keeps its own copy. */
export async function readUploadedPhotos(context: TaskContext, photoIds: string[]): Promise<Buffer[]> {
  const photos = await runTaskTransaction(context, (commandContext) => loadUploadedPhotos(commandContext, photoIds));
  return Promise.all(photos.map((photo) => readPhotoBytes(context, photo)));
}

/** Returns undefined for a file that is missing from the service or is not really a JPEG. */
async function copyPhoto(context: TaskContext, attachment: ExternalAttachment): Promise<string | undefined> {
  const uploaderId = context.employee.id;
  const id = hashSha256(JSON.stringify([uploaderId, attachment]));
  const storedPhoto = await findPhoto(context, id);
  if (storedPhoto && !isPhotoExpired(storedPhoto, context.getNowMs() + DAY_MS)) return id;

  try {
    const bytes = await context.taskService.downloadAttachment(attachment.id);
    await runTaskTransaction(context, async (commandContext) => storePhoto(commandContext, { id, bytes, uploaderId }));
    return id;
  } catch (error) {
    if (error instanceof CommandError && !isTaskSyncErrorCode(error.code)) return undefined;
    throw error;
  }
}

/**
 * Copies the latest JPEG attachments into the photo store as the employee's unattached uploads, which only they
 * can read and which expire. Returns photo ids by attachment id.
 */
export async function copyPhotos(
  context: TaskContext,
  attachments: ExternalAttachment[],
): Promise<Map<string, string | undefined>> {
  const entries = await Promise.all(
    attachments
      .filter(({ contentType, byteCount }) => contentType === 'image/jpeg' && byteCount <= MAX_PHOTO_BYTES.full)
      .slice(-MAX_COPIED_PHOTO_COUNT)
      .map(async (attachment) => [attachment.id, await copyPhoto(context, attachment)] as const),
  );

  if (entries.length > 0) await deleteExpiredPhotos(context, context.getNowMs());
  return new Map(entries);
}
