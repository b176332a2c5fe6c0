import AsyncStorage from '@react-native-async-storage/async-storage';
import { CodedError } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { getPendingPhotos, pickPhotos } from '../../src/device/native/photo-picker';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);
const PHOTO_URI = 'file:///cache/photo.jpg';
const PICKED_RESULT = { canceled: false as const, assets: [{ uri: PHOTO_URI, width: 4000, height: 3000 }] };

function setCameraPermission(status: ImagePicker.PermissionStatus) {
  const granted = status === ImagePicker.PermissionStatus.GRANTED;
  picker.requestCameraPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain: true, expires: 'never' });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  setCameraPermission(ImagePicker.PermissionStatus.GRANTED);
  picker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

describe('pickPhotos', () => {
  it.each(['camera', 'gallery'] as const)('returns the URIs from the %s', async (source) => {
    expect(await pickPhotos(source, 3)).toEqual({ status: 'picked', uris: [PHOTO_URI] });
  });

  it('returns no URIs when the picker is cancelled', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhotos('gallery', 3)).toEqual({ status: 'picked', uris: [] });
  });

  it('requests no permission for the gallery', async () => {
    await pickPhotos('gallery', 3);

    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('limits the gallery selection to maxCount', async () => {
    await pickPhotos('gallery', 1);

    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 1 }));
  });

  it('does not open the gallery when maxCount is 0', async () => {
    await pickPhotos('gallery', 0);

    expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('returns denied when the camera permission is denied', async () => {
    setCameraPermission(ImagePicker.PermissionStatus.DENIED);

    expect(await pickPhotos('camera', 1)).toEqual({ status: 'denied' });
  });

  it('returns denied when the storage permission that the camera needs before Android 10 is denied', async () => {
    picker.launchCameraAsync.mockRejectedValue(new CodedError('ERR_USER_REJECTED_PERMISSIONS', 'Rejected'));

    expect(await pickPhotos('camera', 1)).toEqual({ status: 'denied' });
  });

  it('rethrows any other camera error', async () => {
    const error = new CodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'No camera app');
    picker.launchCameraAsync.mockRejectedValue(error);

    await expect(pickPhotos('camera', 1)).rejects.toBe(error);
  });
});

describe('getPendingPhotos', () => {
  it('returns the photo taken while Android had destroyed the activity', async () => {
    picker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await getPendingPhotos()).toEqual([PHOTO_URI]);
  });

  it.each([null, { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }])('returns no URIs for %j', async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await getPendingPhotos()).toEqual([]);
  });
});

describe('getPendingPhotos, after Android killed the process,', () => {
  const OPENED_AT_MS = Date.UTC(2027, 0, 10);
  const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');

  function createPickerFile(name: string, properties: { size: number; lastModified: number }) {
    const file = new File(pickerDirectory, name);
    return Object.defineProperties(file, {
      size: { value: properties.size },
      lastModified: { value: properties.lastModified },
    });
  }

  function setPickerFiles(files: File[]) {
    pickerDirectory.create({ idempotent: true });
    jest.spyOn(Directory.prototype, 'list').mockReturnValue(files);
  }

  beforeEach(async () => {
    jest.useFakeTimers({ now: OPENED_AT_MS });
    picker.getPendingResultAsync.mockResolvedValue(null);
    await pickPhotos('camera', 1);
  });

  it('returns the photo that the camera wrote', async () => {
    const photoFile = createPickerFile('photo.jpg', { size: 3000, lastModified: OPENED_AT_MS + 5000 });
    setPickerFiles([photoFile]);

    expect(await getPendingPhotos()).toEqual([photoFile.uri]);
  });

  it('prefers the photo to an incomplete copy', async () => {
    const photoFile = createPickerFile('photo.jpg', { size: 3000, lastModified: OPENED_AT_MS + 5000 });
    setPickerFiles([createPickerFile('copy.jpg', { size: 1000, lastModified: OPENED_AT_MS + 6000 }), photoFile]);

    expect(await getPendingPhotos()).toEqual([photoFile.uri]);
  });

  it.each([
    { description: 'an earlier photo', size: 3000, lastModified: OPENED_AT_MS - 1 },
    { description: 'the empty file of a cancelled camera', size: 0, lastModified: OPENED_AT_MS + 1 },
  ])('ignores $description', async (properties) => {
    setPickerFiles([createPickerFile('photo.jpg', properties)]);

    expect(await getPendingPhotos()).toEqual([]);
  });

  it("ignores the camera's last photo if the gallery was opened since", async () => {
    setPickerFiles([createPickerFile('photo.jpg', { size: 3000, lastModified: OPENED_AT_MS + 5000 })]);
    await pickPhotos('gallery', 1);

    expect(await getPendingPhotos()).toEqual([]);
  });
});
