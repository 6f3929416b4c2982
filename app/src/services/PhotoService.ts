import type { PhotoVariant } from '@kezek/domain';
import type { DevicePermission } from './DevicePermission';

/** The system's image picker, and the files of unsent photos. The permission is the camera's; the gallery needs none. */
export interface PhotoService extends DevicePermission {
  /** Resolves with the URIs of temporary images; empty if the user cancels. */
  launchCamera(): Promise<string[]>;
  launchGallery(maxCount: number): Promise<string[]>;
  /** The images of a pick during which Android ended the app. They are returned once. */
  getPendingImages(): Promise<string[]>;
  /** Stores both variants of a picked image as JPEG files that the system does not purge. */
  saveFiles(photoId: string, imageUri: string): Promise<void>;
  getFileUri(photoId: string, variant: PhotoVariant): string;
  readFile(photoId: string, variant: PhotoVariant): Promise<Uint8Array<ArrayBuffer>>;
  deleteFiles(photoId: string): void;
}
