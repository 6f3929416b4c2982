import type { PhotoService } from '@kezek/app/src/services/PhotoService';
import samplePhotos from '../fixtures/photos/samplePhotos.json';
import { FakePermission } from './FakePermission';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

type SampleName = keyof typeof samplePhotos;

function toDataUri(name: SampleName): string {
  return DATA_URI_PREFIX + samplePhotos[name];
}

/** Picks sample JPEGs with no dialog, and keeps the files in memory as data URIs. */
export class FakePhotoService extends FakePermission implements PhotoService {
  /** What the user chooses in the gallery. */
  gallerySelection: SampleName[] = ['sink'];
  /** What Android returns after it ended the app during a pick. */
  pendingSelection: SampleName[] = [];
  readonly fileUrisByPhotoId = new Map<string, string>();

  async launchCamera(): Promise<string[]> {
    return [toDataUri('hall')];
  }

  async launchGallery(): Promise<string[]> {
    return this.gallerySelection.map(toDataUri);
  }

  async getPendingImages(): Promise<string[]> {
    return this.pendingSelection.splice(0).map(toDataUri);
  }

  async saveFiles(photoId: string, imageUri: string): Promise<void> {
    this.fileUrisByPhotoId.set(photoId, imageUri);
  }

  /** Reloading the preview keeps its drafts but not this object, so an unknown photo gets a sample. */
  getFileUri(photoId: string): string {
    return this.fileUrisByPhotoId.get(photoId) ?? toDataUri('hall');
  }

  async readFile(photoId: string): Promise<Uint8Array<ArrayBuffer>> {
    const binaryText = atob(this.getFileUri(photoId).slice(DATA_URI_PREFIX.length));
    return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
  }

  deleteFiles(photoId: string): void {
    this.fileUrisByPhotoId.delete(photoId);
  }
}
