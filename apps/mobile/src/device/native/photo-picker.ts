import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource, PickPhotosResult } from '../device';

const CAMERA_OPENED_AT_KEY = 'camera-opened-at.v1';
/** On Android, expo-image-picker has the camera write its photo into this subdirectory of the cache. */
const PICKER_DIRECTORY_NAME = 'ImagePicker';

export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickPhotosResult> {
  // The picker treats `selectionLimit: 0` as unlimited.
  if (maxCount < 1) {
    return { status: 'picked', uris: [] };
  }
  await storeCameraOpenTime(source).catch((error: unknown) => console.warn('Failed to store the camera time', error));
  return source === 'camera' ? pickFromCamera() : pickFromGallery(maxCount);
}

/** The picker has a pending result if Android destroyed only the activity, but not if it killed the process. */
export async function getPendingPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result !== null && 'assets' in result) return getUris(result);

  const cameraOpenedAtMs = await AsyncStorage.getItem(CAMERA_OPENED_AT_KEY);
  const photoFile = cameraOpenedAtMs === null ? undefined : findCameraPhoto(Number(cameraOpenedAtMs));
  return photoFile ? [photoFile.uri] : [];
}

function storeCameraOpenTime(source: PhotoSource): Promise<void> {
  return source === 'camera'
    ? AsyncStorage.setItem(CAMERA_OPENED_AT_KEY, String(Date.now()))
    : AsyncStorage.removeItem(CAMERA_OPENED_AT_KEY);
}

/**
 * The picker creates an empty file, which stays empty if the user cancels, and later copies it. The largest file is
 * the photo, because the copy may be incomplete.
 */
function findCameraPhoto(cameraOpenedAtMs: number): File | undefined {
  const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
  if (!directory.exists) return undefined;
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .filter((file) => file.size > 0 && (file.lastModified ?? 0) >= cameraOpenedAtMs)
    .sort((first, second) => second.size - first.size)[0];
}

/** The system photo picker runs outside the app's process and needs no permission on either platform. */
async function pickFromGallery(maxCount: number): Promise<PickPhotosResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  return { status: 'picked', uris: getUris(result) };
}

async function pickFromCamera(): Promise<PickPhotosResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    return { status: 'denied' };
  }
  try {
    const result = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    return { status: 'picked', uris: getUris(result) };
  } catch (error) {
    // Before Android 10, launchCameraAsync also requests WRITE_EXTERNAL_STORAGE and rejects when it is denied.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return { status: 'denied' };
    }
    throw error;
  }
}

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}
