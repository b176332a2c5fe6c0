import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Device } from '../device';
import { subscribeToConnectivity } from './connectivity';
import { pickFile } from './file-picker';
import { subscribeToForeground } from './foreground';
import { triggerHaptic } from './haptics';
import { HtmlView } from './html-view';
import { createLinks } from './links';
import { getCoordinates, getPermission, requestPermission } from './location';
import { deletePhoto, downloadPhoto, getPhotoUri, readPhoto, storePhoto } from './photo-files';
import { getPendingPhotos, pickPhotos } from './photo-picker';
import { secureStorage } from './secure-storage';
import { copyText, deleteSharedFiles, shareFile, shareText } from './sharing';

export function createNativeDevice(): Device {
  return {
    storage: AsyncStorage,
    secureStorage,
    photos: { pickPhotos, getPendingPhotos, storePhoto, downloadPhoto, getPhotoUri, readPhoto, deletePhoto },
    location: { getPermission, requestPermission, getCoordinates },
    links: createLinks(),
    HtmlView,
    subscribeToConnectivity,
    subscribeToForeground,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    copyText,
    shareText,
    pickFile,
    shareFile,
    deleteSharedFiles,
    triggerHaptic,
    createUuid: randomUUID,
  };
}
