import { useEffect } from 'react';
import { useConnectivityMonitor } from '../../data/connectivity/ConnectivityProvider';
import type { ConnectivityMonitor } from '../../data/connectivity/ConnectivityMonitor';
import type { Account } from '../../data/session/openAccount';
import { useAccount } from '../../data/session/sessionContexts';
import { useServices, type Services } from '../../services/Services';
import { LOCAL_PHOTO_KIND, PhotoUploader } from './PhotoUploader';

const uploadersByAccount = new WeakMap<Account, PhotoUploader>();

function getPhotoUploader(services: Services, account: Account, monitor: ConnectivityMonitor): PhotoUploader {
  const uploader = uploadersByAccount.get(account) ?? new PhotoUploader(services, account, monitor);
  uploadersByAccount.set(account, uploader);
  return uploader;
}

/** Stable for a session, as are its `uploadPhotos` and `deleteLocalPhotos`. */
export function usePhotoUploader(): PhotoUploader {
  return getPhotoUploader(useServices(), useAccount(), useConnectivityMonitor());
}

/** When a session starts, deletes the files that forms with no stored draft left behind. */
export function useOrphanedPhotoCleanup(): void {
  const { drafts } = useAccount();
  const { deleteLocalPhotos } = usePhotoUploader();

  useEffect(() => {
    const localPhotos = Object.entries(drafts.getStore(LOCAL_PHOTO_KIND).getState());
    deleteLocalPhotos(localPhotos.filter(([, photo]) => !photo.isInStoredDraft).map(([photoId]) => photoId));
  }, [drafts, deleteLocalPhotos]);
}
