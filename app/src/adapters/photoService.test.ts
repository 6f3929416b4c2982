import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { photoService } from './photoService';

/** The images on the simulated file system, by URI. */
const mockImages = new Map();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), getPendingResultAsync: jest.fn() }));

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }

    async move(destination) {
      mockImages.set(destination.uri, mockImages.get(this.uri));
    }
  },
}));

jest.mock('expo-image-manipulator', () => {
  const createContext = ({ width, height }) => ({
    resize: createContext,
    release: jest.fn(),
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      async saveAsync(options) {
        mockImages.set('cache/output', { width, height, ...options });
        return { uri: 'cache/output' };
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: (uri) => createContext(mockImages.get(uri)) },
  };
});

async function saveImage(width, height) {
  mockImages.clear();
  mockImages.set('cache/picked.heic', { width, height });
  await photoService.saveFiles('1', 'cache/picked.heic');
}

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
])(
  'stores a %i × %i image in the document directory as a %i × %i JPEG',
  async (sourceWidth, sourceHeight, width, height) => {
    await saveImage(sourceWidth, sourceHeight);

    expect(mockImages.get('documents/photo-1-full.jpg')).toEqual({ width, height, format: 'jpeg', compress: 0.7 });
  },
);

test('stores a thumbnail of 360 px', async () => {
  await saveImage(4032, 3024);

  expect(mockImages.get(photoService.getFileUri('1', 'thumbnail'))).toMatchObject({ width: 360, height: 270 });
});

test('returns no image when the user cancels the gallery', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoService.launchGallery(10)).toEqual([]);
});

test.each([
  [{ canceled: false, assets: [{ uri: 'cache/picked.jpg' }] }, ['cache/picked.jpg']],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [null, []],
])('maps the pending result %j to %j', async (result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await photoService.getPendingImages()).toEqual(expectedUris);
});
