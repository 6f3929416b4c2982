import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CloseCircleIcon, RefreshIcon, TickCircleIcon, UploadIcon } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { ScalePressable } from '../../components/ScalePressable';
import { useDraft } from '../../data/drafts/useDraft';
import { formatError } from '../../i18n/formatError';
import { showToast } from '../../services/showToast';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, useTheme } from '../../theme/theme';
import { LOCAL_PHOTO_KIND } from './PhotoUploader';
import { usePhotoUploader } from './usePhotoUploader';

interface PhotoUploadOverlayProps {
  photoId: string;
  /** The photo's position in its field, from 1. */
  number: number;
  /** Absent while the field is disabled. */
  onRemove?: () => void;
}

/** Over an unsent photo's thumbnail: the state of its upload, Retry and Remove. */
export function PhotoUploadOverlay({ photoId, number, onRemove }: PhotoUploadOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { uploadStates, uploadPhotos } = usePhotoUploader();
  const upload = useStore(uploadStates, (states) => states[photoId]);
  const isUploaded = useDraft(LOCAL_PHOTO_KIND, photoId)?.uploadedAt !== null;

  function handleRetryPress(): void {
    uploadPhotos([photoId]).catch((error) => showToast({ kind: 'error', message: formatError(t, error) }));
  }

  return (
    <>
      {upload?.status === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar ratio={upload.ratio} label={t('photos.uploading', { number })} />
        </View>
      )}
      {upload?.status === 'failed' && (
        <ScalePressable
          aria-label={t('photos.retry', { number })}
          onPress={handleRetryPress}
          style={styles.retryButton}
        >
          <View style={[styles.badge, styles.failedBadge]}>
            <RefreshIcon size={18} color={colors.onBadge} />
          </View>
        </ScalePressable>
      )}
      {!upload && (
        <View
          accessible
          role="img"
          aria-label={t(isUploaded ? 'photos.uploaded' : 'photos.waiting', { number })}
          style={[styles.badge, styles.statusBadge]}
        >
          {isUploaded ? (
            <TickCircleIcon size={18} variant="Bold" color={colors.tones.success.foreground} />
          ) : (
            <UploadIcon size={16} color={colors.tones.warning.foreground} />
          )}
        </View>
      )}
      {onRemove && (
        <ScalePressable aria-label={t('photos.remove', { number })} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.badge}>
            <CloseCircleIcon size={22} variant="Bold" color={colors.textPrimary} />
          </View>
        </ScalePressable>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const cornerButton = { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 5 } as const;
  const roundedSurface = { borderRadius: RADIUS.full, backgroundColor: colors.surface };

  return {
    badge: { ...roundedSurface, width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
    failedBadge: { width: 32, height: 32, backgroundColor: colors.badge },
    statusBadge: { position: 'absolute', left: 5, bottom: 5, pointerEvents: 'none' },
    progress: {
      ...roundedSurface,
      position: 'absolute',
      left: 5,
      right: 5,
      bottom: 5,
      padding: 2,
      pointerEvents: 'none',
    },
    retryButton: { ...cornerButton, left: 0, bottom: 0, justifyContent: 'flex-end' },
    removeButton: { ...cornerButton, top: 0, right: 0, alignItems: 'flex-end' },
  };
});
