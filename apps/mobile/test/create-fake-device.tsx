import { randomUUID } from 'node:crypto';
import { NAIROBI_CENTER } from '@house-hunting/domain/geography/coordinates';
import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type { Device, HtmlViewProps, PermissionStatus, PreciseLocationButtonProps } from '../src/device/device';

/** An in-memory Device. Call setConnected, setForeground and openDeepLink inside `act` once the app is rendered. */
export function createFakeDevice() {
  const connectivityEmitter = createEmitter<boolean>();
  const foregroundEmitter = createEmitter<boolean>();
  const urlEmitter = createEmitter<string>();
  const postHtmlViewMessage = jest.fn();
  let isConnected = true;

  function HtmlView({ ref, accessibilityLabel, onMessage }: HtmlViewProps) {
    useImperativeHandle(ref, () => ({ postMessage: postHtmlViewMessage }), []);
    return <View {...{ accessibilityLabel, onMessage }} />;
  }

  const device = {
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    photos: createFakePhotos(),
    location: createFakeLocation(),
    links: {
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribeToUrls: jest.fn(urlEmitter.subscribe),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    HtmlView,
    readMapPage: jest.fn().mockResolvedValue('<p>Map</p>'),
    subscribeToConnectivity: jest.fn((listener: (isConnected: boolean) => void) => {
      listener(isConnected);
      return connectivityEmitter.subscribe(listener);
    }),
    subscribeToForeground: jest.fn(foregroundEmitter.subscribe),
    getLanguageTags: jest.fn(() => ['en-KE']),
    readClipboard: jest.fn().mockResolvedValue(''),
    copyText: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    pickFile: jest
      .fn()
      .mockResolvedValue({ name: 'units.csv', byteCount: 8, readBytes: async () => new ArrayBuffer(8) }),
    shareFile: jest.fn().mockResolvedValue(undefined),
    deleteSharedFiles: jest.fn(),
    triggerHaptic: jest.fn(),
    createUuid: jest.fn(() => randomUUID()),
  } satisfies Device;

  return {
    ...device,
    /** Records the messages that the app posts to any HtmlView. */
    postHtmlViewMessage,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      connectivityEmitter.emit(isConnected);
    },
    setForeground: foregroundEmitter.emit,
    openDeepLink: urlEmitter.emit,
  };
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value: Value) {
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeStorage() {
  const valuesByKey = new Map<string, string>();
  return {
    valuesByKey,
    getItem: jest.fn(async (key: string) => valuesByKey.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      valuesByKey.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      valuesByKey.delete(key);
    }),
  };
}

function createFakePhotos() {
  let storedPhotoCount = 0;
  return {
    pickPhotos: jest.fn().mockResolvedValue({ status: 'picked', uris: ['file:///cache/picked.jpg'] }),
    getPendingPhotos: jest.fn().mockResolvedValue([]),
    storePhoto: jest.fn(async () => {
      storedPhotoCount += 1;
      return `photo-${storedPhotoCount}.jpg`;
    }),
    downloadPhoto: jest.fn().mockResolvedValue('downloaded.jpg'),
    getPhotoUri: jest.fn((photoKey: string) => `file:///photos/${photoKey}`),
    readPhoto: jest.fn().mockResolvedValue(new ArrayBuffer(8)),
    deletePhoto: jest.fn().mockResolvedValue(undefined),
  };
}

/** A press grants the precise location. Fire `result` or `error` for the system's other answers. */
function PreciseLocationButton({ label, onResult, onError }: PreciseLocationButtonProps) {
  return <Pressable role="button" aria-label={label} onPress={() => onResult('precise')} {...{ onResult, onError }} />;
}

function createFakeLocation() {
  let permission: PermissionStatus = 'undetermined';
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async (): Promise<PermissionStatus> => {
      permission = 'granted';
      return permission;
    }),
    getCoordinates: jest.fn().mockResolvedValue(NAIROBI_CENTER),
    PreciseLocationButton,
    canButtonScroll: true,
  };
}
