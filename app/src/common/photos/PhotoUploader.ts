import {
  CommandError,
  getPhotoPath,
  isOutcomeUnknown,
  UNATTACHED_PHOTO_TTL_MS,
  type PhotoVariant,
} from '@kezek/domain';
import { z } from 'zod';
import { createStore } from 'zustand';
import { toCommandError } from '../../data/commands/toCommandError';
import type { ConnectivityMonitor } from '../../data/connectivity/ConnectivityMonitor';
import type { DraftKind } from '../../data/drafts/DraftStore';
import type { Account } from '../../data/session/openAccount';
import type { Services } from '../../services/Services';
import { getAuthorizationHeader } from './getAuthorizationHeader';
import { uploadJpeg } from './uploadJpeg';

/** An older upload is repeated, so that it cannot expire between this check and the command that attaches it. */
const MAX_UPLOAD_AGE_MS = UNATTACHED_PHOTO_TTL_MS / 2;

const localPhotoSchema = z.object({ isInStoredDraft: z.boolean(), uploadedAt: z.number().nullable() });
type LocalPhoto = z.infer<typeof localPhotoSchema>;

/** The photos whose files are on this phone, by photo id. */
export const LOCAL_PHOTO_KIND: DraftKind<LocalPhoto> = { name: 'photo', schema: localPhotoSchema };

type UploadState = { status: 'uploading'; ratio: number } | { status: 'failed' };

/** One employee's unsent photos: their files, and their uploads, which run one at a time. */
export class PhotoUploader {
  readonly uploadStates = createStore<Record<string, UploadState | undefined>>(() => ({}));
  private lastUpload: Promise<unknown> = Promise.resolve();
  private readonly services: Services;
  private readonly account: Account;
  private readonly monitor: ConnectivityMonitor;

  constructor(services: Services, account: Account, monitor: ConnectivityMonitor) {
    this.services = services;
    this.account = account;
    this.monitor = monitor;
  }

  /** Saves a picked image on the phone and returns its photo id. */
  async importImage(imageUri: string, isInStoredDraft: boolean): Promise<string> {
    const photoId = this.services.device.generateId();
    await this.services.photos.saveFiles(photoId, imageUri);
    await this.account.drafts.saveDraft(LOCAL_PHOTO_KIND, photoId, { isInStoredDraft, uploadedAt: null });
    return photoId;
  }

  /** Resolves once the server has every photo, skipping those that it already has. Rejects with a CommandError. */
  readonly uploadPhotos = async (photoIds: readonly string[]): Promise<void> => {
    for (const photoId of photoIds.filter((id) => this.needsUpload(id))) {
      const upload = this.lastUpload.then(() => this.uploadPhoto(photoId));
      this.lastUpload = Promise.allSettled([upload]);
      await upload;
    }
  };

  /** Deletes the phone's copies, once their record is sent or discarded. */
  readonly deleteLocalPhotos = (photoIds: readonly string[]): void => {
    for (const photoId of photoIds) {
      void this.account.drafts.saveDraft(LOCAL_PHOTO_KIND, photoId, undefined);
      this.services.photos.deleteFiles(photoId);
    }
  };

  /** The files of a photo that is in no stored draft are deleted when the next session starts. */
  readonly setInStoredDraft = (photoId: string, isInStoredDraft: boolean): void => {
    const photo = this.getLocalPhoto(photoId);
    void this.account.drafts.saveDraft(LOCAL_PHOTO_KIND, photoId, photo && { ...photo, isInStoredDraft });
  };

  private getLocalPhoto(photoId: string): LocalPhoto | undefined {
    return this.account.drafts.getStore(LOCAL_PHOTO_KIND).getState()[photoId];
  }

  private needsUpload(photoId: string): boolean {
    const photo = this.getLocalPhoto(photoId);
    return photo !== undefined && this.monitor.getServerNowMs() - (photo.uploadedAt ?? 0) > MAX_UPLOAD_AGE_MS;
  }

  private async uploadPhoto(photoId: string): Promise<void> {
    // Another caller may have uploaded or deleted the photo while this call was queued.
    if (!this.needsUpload(photoId)) return;

    const setUploadState = (state: UploadState | undefined): void => this.uploadStates.setState({ [photoId]: state });

    try {
      setUploadState({ status: 'uploading', ratio: 0 });
      await this.uploadFile(photoId, 'full', (ratio) => setUploadState({ status: 'uploading', ratio }));
      await this.uploadFile(photoId, 'thumbnail', () => undefined);

      const photo = this.getLocalPhoto(photoId);
      const uploadedAt = this.monitor.getServerNowMs();
      await this.account.drafts.saveDraft(LOCAL_PHOTO_KIND, photoId, photo && { ...photo, uploadedAt });
      setUploadState(undefined);
      this.monitor.reportServerReply();
    } catch (error) {
      if (!this.getLocalPhoto(photoId)) return;

      const commandError = toCommandError(error);
      setUploadState({ status: 'failed' });
      if (isOutcomeUnknown(commandError)) void this.monitor.checkHealth();
      throw commandError;
    }
  }

  private async uploadFile(photoId: string, variant: PhotoVariant, onProgress: (ratio: number) => void): Promise<void> {
    const { photos, firebase } = this.services;
    const bytes = await photos.readFile(photoId, variant).catch((error: Error) => {
      throw new CommandError(
        'photo_unreadable',
        `The ${variant} file of photo ${photoId} is unreadable. ${error.message}`,
      );
    });
    const authorization = await getAuthorizationHeader(firebase.auth, this.account.initialSession.employee.id);

    await uploadJpeg({ url: firebase.httpBaseUrl + getPhotoPath(photoId, variant), authorization, bytes, onProgress });
  }
}
