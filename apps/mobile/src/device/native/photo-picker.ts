import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource, PickPhotosResult } from '../device';

export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickPhotosResult> {
  // The picker treats `selectionLimit: 0` as unlimited.
  if (maxCount < 1) {
    return { status: 'picked', uris: [] };
  }
  return source === 'camera' ? pickFromCamera() : pickFromGallery(maxCount);
}

export async function getPendingPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result !== null && 'assets' in result ? getUris(result) : [];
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
