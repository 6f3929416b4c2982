import {
  fitImageSize,
  MAX_PHOTO_SIDE_PIXELS,
  MAX_THUMBNAIL_SIDE_PIXELS,
  PHOTO_JPEG_QUALITY,
  type PhotoVariant,
} from '@kezek/domain';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoService } from '../services/PhotoService';
import { toPermissionStatus } from './toPermissionStatus';

/** Derived from `photoId` on every use, because iOS moves the document directory when the app is updated. */
function getPhotoFile(photoId: string, variant: PhotoVariant): File {
  return new File(Paths.document, `photo-${photoId}-${variant}.jpg`);
}

function getImageUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return (assets ?? []).map(({ uri }) => uri);
}

/** Always encodes again: the source may be HEIC, and may carry a position in its EXIF data. */
async function writeJpeg(sourceUri: string, maxSidePixels: number, destination: File): Promise<void> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, so the size is taken from the decoded image.
  const sourceImage = await context.renderAsync();
  const resizedImage = await context.resize(fitImageSize(sourceImage, maxSidePixels)).renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });

  // A decoded camera image takes about 50 MB, which is too much to leave to the garbage collector.
  [context, sourceImage, resizedImage].forEach((sharedObject) => sharedObject.release());
  await new File(uri).move(destination);
}

export const photoService: PhotoService = {
  getPermissionStatus: () => ImagePicker.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => ImagePicker.requestCameraPermissionsAsync().then(toPermissionStatus),
  launchCamera: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).then(getImageUris),

  launchGallery: (maxCount) =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    }).then(getImageUris),

  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getImageUris(result) : [];
  },

  async saveFiles(photoId, imageUri) {
    const fullFile = getPhotoFile(photoId, 'full');
    await writeJpeg(imageUri, MAX_PHOTO_SIDE_PIXELS, fullFile);
    await writeJpeg(fullFile.uri, MAX_THUMBNAIL_SIDE_PIXELS, getPhotoFile(photoId, 'thumbnail'));
  },

  getFileUri: (photoId, variant) => getPhotoFile(photoId, variant).uri,
  readFile: (photoId, variant) => getPhotoFile(photoId, variant).bytes(),

  deleteFiles(photoId) {
    for (const file of [getPhotoFile(photoId, 'full'), getPhotoFile(photoId, 'thumbnail')]) {
      if (file.exists) file.delete();
    }
  },
};
