import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layoutStyles } from '../../components/layoutStyles';
import { ScalePressable } from '../../components/ScalePressable';
import { createStylesHook, RADIUS } from '../../theme/theme';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photoIds: readonly string[];
  /** The side of a thumbnail, in points. */
  size?: number;
  /** Drawn over each thumbnail. */
  renderOverlay?: (photoId: string, index: number) => ReactNode;
}

/** Thumbnails that wrap, each opening the viewer. Renders nothing with no photos. */
export function PhotoStrip({ photoIds, size = 76, renderOverlay }: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // An id, not an index, so that a recycled list row does not show another record's photo.
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const openIndex = photoIds.findIndex((photoId) => photoId === openPhotoId);
  if (photoIds.length === 0) return null;

  return (
    <View style={layoutStyles.wrappingRow}>
      {photoIds.map((photoId, index) => (
        <View key={photoId} style={[styles.thumbnail, { width: size, height: size }]}>
          <ScalePressable
            aria-label={t('photos.position', { number: index + 1, total: photoIds.length })}
            onPress={() => setOpenPhotoId(photoId)}
            style={layoutStyles.fill}
          >
            <PhotoImage photoId={photoId} variant="thumbnail" />
          </ScalePressable>
          {renderOverlay?.(photoId, index)}
        </View>
      ))}
      {openIndex >= 0 && (
        <PhotoViewer photoIds={photoIds} initialIndex={openIndex} onClose={() => setOpenPhotoId(undefined)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: { borderRadius: RADIUS.icon, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
}));
