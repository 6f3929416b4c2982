import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DraftKind } from '../../data/drafts/DraftStore';
import { useAccount } from '../../data/session/sessionContexts';
import { useDevicePermission } from '../../data/useDevicePermission';
import { useServices } from '../../services/Services';
import { showToast } from '../../services/showToast';
import { usePhotoUploader } from './usePhotoUploader';

/** Holds the `draftKey` of the field whose picker is open, because Android can end the app meanwhile. */
const OPEN_PICKER_KIND: DraftKind<string> = { name: 'photoPicker', schema: z.string() };
const OPEN_PICKER_ID = 'open';
const PICK_MUTATION_KEY = ['pickPhotos'];

type ImageSource = 'camera' | 'gallery' | 'pending';

export interface PhotoPickerOptions {
  /** How many more photos may be added. */
  remainingCount: number;
  /** Identifies the field if its photo ids are in a stored draft. Without it, the files last only for this session. */
  draftKey?: string;
  /** Called for each photo, once its files are saved. */
  onAdd: (photoId: string) => void;
}

interface PhotoPicker {
  pickPhotos: (source: Exclude<ImageSource, 'pending'>) => void;
  /** The source whose images are being chosen or resized. */
  activeSource: ImageSource | undefined;
  isCameraDenied: boolean;
}

/** True while picked images are still being resized. A form submitted meanwhile would lack them. */
export function useIsPickingPhotos(): boolean {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}

export function usePhotoPicker({ remainingCount, draftKey, onAdd }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const { photos, device } = useServices();
  const { drafts } = useAccount();
  const uploader = usePhotoUploader();
  const { status: cameraStatus, requestPermission } = useDevicePermission('photoCamera', photos);

  async function getImageUris(source: ImageSource): Promise<string[]> {
    if (source === 'pending') return photos.getPendingImages();
    if (source === 'gallery') return photos.launchGallery(remainingCount);
    if ((await requestPermission()) === 'granted') return photos.launchCamera();

    const action = { label: t('photos.openSettings'), onPress: () => device.openSettings() };
    showToast({ kind: 'error', message: t('photos.cameraDenied'), action });
    return [];
  }

  const {
    mutate: pickPhotos,
    isPending,
    variables,
  } = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    async mutationFn(source: ImageSource) {
      await drafts.saveDraft(OPEN_PICKER_KIND, OPEN_PICKER_ID, draftKey);
      // Some Android galleries ignore the selection limit.
      for (const imageUri of (await getImageUris(source)).slice(0, remainingCount)) {
        onAdd(await uploader.importImage(imageUri, draftKey !== undefined));
      }
    },
    onError: () => showToast({ kind: 'error', message: t('photos.importFailed') }),
    onSettled: () => drafts.saveDraft(OPEN_PICKER_KIND, OPEN_PICKER_ID, undefined),
  });

  useEffect(() => {
    const interruptedKey = drafts.getStore(OPEN_PICKER_KIND).getState()[OPEN_PICKER_ID];
    if (draftKey !== undefined && draftKey === interruptedKey) pickPhotos('pending');
  }, [drafts, draftKey, pickPhotos]);

  return { pickPhotos, activeSource: isPending ? variables : undefined, isCameraDenied: cameraStatus === 'denied' };
}
