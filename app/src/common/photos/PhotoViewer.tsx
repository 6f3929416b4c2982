import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { ChevronDownIcon, ChevronLeftIcon, ChevronRightIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n/useLocale';
import { DARK_PALETTE } from '../../theme/palettes';
import { createTheme, GAP, GUTTER, ThemeContext } from '../../theme/theme';
import { PhotoImage } from './PhotoImage';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photoIds: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

/** Full screen and dark in both appearances. Open while mounted. */
export function PhotoViewer({ photoIds, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const darkTheme = useMemo(() => createTheme(true, locale), [locale]);
  const [index, setIndex] = useState(initialIndex);
  const photoId = photoIds[index];

  function moveIndex(step: number): void {
    if (photoIds[index + step]) setIndex(index + step);
  }

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <ThemeContext value={darkTheme}>
        {/* A modal is a separate native window, outside the app's own gesture root. */}
        <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={[layoutStyles.spacedRow, styles.toolbar]}>
            <Text role="heading" variant="heading" isTabular>
              {t('photos.position', { number: index + 1, total: photoIds.length })}
            </Text>
            <IconButton icon={ChevronDownIcon} variant="secondary" label={t('common.close')} onPress={onClose} />
          </View>
          <ZoomableView key={photoId} onSwipe={moveIndex}>
            {photoId !== undefined && <PhotoImage photoId={photoId} variant="full" />}
          </ZoomableView>
          {photoIds.length > 1 && (
            <View style={[layoutStyles.spacedRow, styles.toolbar]}>
              <IconButton
                icon={ChevronLeftIcon}
                variant="secondary"
                label={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <IconButton
                icon={ChevronRightIcon}
                variant="secondary"
                label={t('photos.next')}
                isDisabled={index === photoIds.length - 1}
                onPress={() => moveIndex(1)}
              />
            </View>
          )}
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: DARK_PALETTE.background },
  toolbar: { paddingHorizontal: GUTTER, paddingVertical: GAP + 6 },
});
