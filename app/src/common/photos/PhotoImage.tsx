import { getPhotoPath, type PhotoVariant } from '@kezek/domain';
import { useQuery } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GalleryIcon } from '../../components/icons';
import { useReconnectCount } from '../../data/connectivity/ConnectivityProvider';
import { useDraft } from '../../data/drafts/useDraft';
import { useSession } from '../../data/session/sessionContexts';
import { useServices } from '../../services/Services';
import { useTheme } from '../../theme/theme';
import { getAuthorizationHeader } from './getAuthorizationHeader';
import { LOCAL_PHOTO_KIND } from './PhotoUploader';

interface PhotoImageProps {
  photoId: string;
  /** A thumbnail is cropped to its parent; the full photo is fitted inside it. */
  variant: PhotoVariant;
}

/** Fills its parent with a photo: the phone's own file if it has one, otherwise the server's. */
export function PhotoImage({ photoId, variant }: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { photos, firebase } = useServices();
  const { employee } = useSession();
  const isLocal = useDraft(LOCAL_PHOTO_KIND, photoId) !== undefined;
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ source: ImageSource; isLoaded: boolean }>();
  const attemptIndex = useReconnectCount() + retryCount;

  const { data: source, isError: hasNoToken } = useQuery({
    queryKey: ['photoSource', photoId, variant, isLocal, attemptIndex],
    // The source holds an ID token, which expires.
    gcTime: 0,
    async queryFn(): Promise<ImageSource> {
      if (isLocal) return { uri: photos.getFileUri(photoId, variant) };

      const uri = firebase.httpBaseUrl + getPhotoPath(photoId, variant);
      const headers = { Authorization: await getAuthorizationHeader(firebase.auth, employee.id) };
      return { uri, headers, cacheKey: `${employee.id} ${uri}` };
    },
  });
  const isLoaded = result?.source === source ? result?.isLoaded : undefined;

  if (variant === 'full' && (hasNoToken || isLoaded === false)) {
    return (
      <EmptyState icon={GalleryIcon} title={t('common.states.errorTitle')} text={t('photos.loadFailed')}>
        <Button label={t('common.retry')} size="compact" onPress={() => setRetryCount(retryCount + 1)} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.container}>
      {!isLoaded && variant === 'full' && <ActivityIndicator color={colors.textSecondary} />}
      {!isLoaded && variant === 'thumbnail' && <GalleryIcon size={22} color={colors.textSecondary} />}
      {source && (
        <Image
          source={source}
          contentFit={variant === 'full' ? 'contain' : 'cover'}
          cachePolicy="memory"
          recyclingKey={photoId}
          onLoad={() => setResult({ source, isLoaded: true })}
          onError={() => setResult({ source, isLoaded: false })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
