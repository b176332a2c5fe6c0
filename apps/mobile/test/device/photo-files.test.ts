import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { deletePhoto, getPhotoUri, readPhoto, storePhoto } from '../../src/device/native/photo-files';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_URI = 'file:///cache/picked.heic';
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

const mockImage = {
  saveAsync: jest.fn(async () => {
    const resizedFile = new File(Paths.cache, 'resized.jpg');
    await resizedFile.write(JPEG_BYTES);
    return { uri: resizedFile.uri };
  }),
  release: jest.fn(),
};
const mockContext = { renderAsync: async () => mockImage, release: jest.fn() };

describe('storePhoto', () => {
  it('decodes the photo within 1,600 px on both edges', async () => {
    await storePhoto(PICKED_URI);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI, { maxWidth: 1600, maxHeight: 1600 });
  });

  it('encodes the photo as JPEG', async () => {
    await storePhoto(PICKED_URI);

    expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('returns a file name without a directory', async () => {
    expect(await storePhoto(PICKED_URI)).toMatch(/^[0-9a-f-]{36}\.jpg$/);
  });

  it('stores the file in the document directory', async () => {
    const photoKey = await storePhoto(PICKED_URI);

    expect(getPhotoUri(photoKey)).toBe(`${Paths.document.uri}photos/${photoKey}`);
    expect(new File(getPhotoUri(photoKey)).exists).toBe(true);
  });
});

describe('readPhoto', () => {
  it('returns the bytes of the resized photo', async () => {
    const photoKey = await storePhoto(PICKED_URI);

    expect(new Uint8Array(await readPhoto(photoKey))).toEqual(JPEG_BYTES);
  });
});

describe('deletePhoto', () => {
  it('deletes the file', async () => {
    const photoKey = await storePhoto(PICKED_URI);

    await deletePhoto(photoKey);

    expect(new File(getPhotoUri(photoKey)).exists).toBe(false);
  });

  it('resolves when the file does not exist', async () => {
    await expect(deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });
});
