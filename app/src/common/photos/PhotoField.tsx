import { MAX_PHOTO_COUNT } from '@kezek/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CameraIcon, CameraOffIcon, GalleryIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { showToast } from '../../services/showToast';
import { PhotoStrip } from './PhotoStrip';
import { PhotoUploadOverlay } from './PhotoUploadOverlay';
import { usePhotoPicker, type PhotoPickerOptions } from './usePhotoPicker';
import { usePhotoUploader } from './usePhotoUploader';

/** Leaves room to open the photo between the Retry and Remove buttons in its corners. */
const THUMBNAIL_SIZE = 100;

interface PhotoFieldProps extends Pick<PhotoPickerOptions, 'draftKey'> {
  photoIds: readonly string[];
  /** Receives an updater, as a `useState` setter does, because photos arrive one by one after a pick. */
  onChange: (update: (photoIds: readonly string[]) => string[]) => void;
  maxCount?: number;
  isDisabled?: boolean;
}

/** Adds photos from the camera or the gallery and uploads them in the background. Sits on a card or in a sheet. */
export function PhotoField({
  photoIds,
  onChange,
  draftKey,
  maxCount = MAX_PHOTO_COUNT,
  isDisabled,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { uploadPhotos, setInStoredDraft } = usePhotoUploader();
  const remainingCount = maxCount - photoIds.length;
  const { pickPhotos, activeSource, isCameraDenied } = usePhotoPicker({ remainingCount, draftKey, onAdd: addPhoto });

  const joinedIds = photoIds.join();
  useEffect(() => {
    // A failed upload is shown on its thumbnail.
    if (isOnline && joinedIds) void Promise.allSettled(joinedIds.split(',').map((photoId) => uploadPhotos([photoId])));
  }, [isOnline, joinedIds, uploadPhotos]);

  function addPhoto(photoId: string): void {
    onChange((currentIds) => [...new Set([...currentIds, photoId])].slice(0, maxCount));
  }

  function restorePhoto(photoId: string): void {
    setInStoredDraft(photoId, draftKey !== undefined);
    addPhoto(photoId);
  }

  /** A camera photo has no other copy, so its files are kept for Undo. */
  function removePhoto(photoId: string): void {
    onChange((currentIds) => currentIds.filter((id) => id !== photoId));
    setInStoredDraft(photoId, false);
    const action = { label: t('common.undo'), onPress: () => restorePhoto(photoId) };
    showToast({ kind: 'success', message: t('photos.removed'), action });
  }

  return (
    <View style={layoutStyles.stack}>
      <PhotoStrip
        photoIds={photoIds}
        size={THUMBNAIL_SIZE}
        renderOverlay={(photoId, index) => (
          <PhotoUploadOverlay
            photoId={photoId}
            number={index + 1}
            onRemove={isDisabled ? undefined : () => removePhoto(photoId)}
          />
        )}
      />
      {!isDisabled && remainingCount > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {(['camera', 'gallery'] as const).map((source) => (
            <Button
              key={source}
              label={t(`photos.${source}`)}
              icon={{ camera: isCameraDenied ? CameraOffIcon : CameraIcon, gallery: GalleryIcon }[source]}
              variant="secondary"
              size="compact"
              isLoading={activeSource === source}
              style={layoutStyles.grow}
              onPress={() => pickPhotos(source)}
            />
          ))}
        </View>
      )}
      {!isDisabled && remainingCount <= 0 && maxCount > 1 && (
        <Text variant="caption" tone="neutral">
          {t('photos.limitReached', { maximum: maxCount })}
        </Text>
      )}
    </View>
  );
}
