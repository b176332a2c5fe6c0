import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';
import type { Device } from '../device';
import { subscribeToConnectivity } from './connectivity';
import { pickFile } from './file-picker';
import { subscribeToForeground } from './foreground';
import { triggerHaptic } from './haptics';
import { HtmlView } from './html-view';
import { createLinks } from './links';
import { getCoordinates, getPermission, requestPermission } from './location';
import { readMapPage } from './map-page';
import { deletePhoto, downloadPhoto, getPhotoUri, readPhoto, storePhoto } from './photo-files';
import { getPendingPhotos, pickPhotos } from './photo-picker';
import { canButtonScroll, PreciseLocationButton } from './precise-location-button';
import { secureStorage } from './secure-storage';
import { copyText, deleteSharedFiles, readClipboard, shareFile, shareText } from './sharing';

export function createNativeDevice(apiUrl: string): Device {
  const baseUrl = new URL('/', apiUrl).href;
  return {
    storage: AsyncStorage,
    secureStorage,
    photos: { pickPhotos, getPendingPhotos, storePhoto, downloadPhoto, getPhotoUri, readPhoto, deletePhoto },
    location: {
      getPermission,
      requestPermission,
      getCoordinates,
      PreciseLocationButton,
      canButtonScroll: canButtonScroll(),
    },
    links: createLinks(),
    HtmlView: (props) => createElement(HtmlView, { ...props, baseUrl }),
    readMapPage,
    subscribeToConnectivity,
    subscribeToForeground,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    copyText,
    readClipboard,
    shareText,
    pickFile,
    shareFile,
    deleteSharedFiles,
    triggerHaptic,
    createUuid: randomUUID,
  };
}
