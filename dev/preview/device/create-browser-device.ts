import mapPage from '@house-hunting/mobile/assets/generated/map-page.json';
import type { Device } from '@house-hunting/mobile/src/device/device';
import { pickFile } from './files';
import { HtmlView } from './html-view';
import { links } from './links';
import { location } from './location';
import { photos } from './photos';
import { copyText, readClipboard, shareFile, shareText } from './sharing';
import { secureStorage, storage } from './storage';
import { subscribeToConnectivity, subscribeToForeground } from './subscriptions';

export function createBrowserDevice(): Device {
  return {
    storage,
    secureStorage,
    photos,
    location,
    links,
    HtmlView,
    readMapPage: async () => mapPage.html,
    subscribeToConnectivity,
    subscribeToForeground,
    getLanguageTags: () => navigator.languages,
    copyText,
    readClipboard,
    shareText,
    pickFile,
    shareFile,
    // A download leaves no copy in the app.
    deleteSharedFiles: () => undefined,
    // Desktop browsers have no haptic feedback.
    triggerHaptic: () => undefined,
    createUuid: () => crypto.randomUUID(),
  };
}
