import type { ExpoConfig } from 'expo/config';

const APP_ID = 'ke.househunting.app';

const IOS_PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'House Hunting uses your camera to take photos of the home you are listing.',
    NSPhotoLibraryUsageDescription: 'House Hunting adds the photos you choose to the home you are listing.',
    NSLocationWhenInUseUsageDescription:
      'House Hunting uses your location to show homes near you and to put the home you are listing on the map.',
  },
  sw: {
    NSCameraUsageDescription: 'House Hunting inatumia kamera yako kupiga picha za nyumba unayotangaza.',
    NSPhotoLibraryUsageDescription: 'House Hunting inaweka picha unazochagua kwenye tangazo la nyumba yako.',
    NSLocationWhenInUseUsageDescription:
      'House Hunting inatumia mahali ulipo kukuonyesha nyumba zilizo karibu, na kuweka nyumba unayotangaza kwenye ramani.',
  },
};

/** The server's host, whose shared links open the app. A development server has no HTTPS, so it gives none. */
const linkHost = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.[1];
// Each dot matches one character of a listing's id, so a truncated link stays in the browser, which explains it. So
// does every other page, such as a contact's /r/TOKEN. For iOS the server's association file has these rules.
const LINK_PATH_PATTERNS = ['/homes/', '/compare/'].map((prefix) => `${prefix}${'.'.repeat(36)}.*`);

const config: ExpoConfig = {
  name: 'House Hunting',
  slug: 'house-hunting',
  version: '1.0.0',
  scheme: 'househunting',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#0B6B4B',
  icon: './assets/icons/icon.png',
  android: {
    package: APP_ID,
    allowBackup: false,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_PATH_PATTERNS.map((pathPattern) => ({ scheme: 'https', host: linkHost, pathPattern })),
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: '#0B6B4B',
    },
    // Expo's template and libraries declare these permissions, and the app does not use them.
    // WRITE_EXTERNAL_STORAGE is not blocked, because expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // A debug build loads its bundle from Metro over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, sw: { ios: IOS_PERMISSION_TEXTS.sw } },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
        },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: IOS_PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: IOS_PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: IOS_PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        // Google Play requires the system's location button for a one-time precise location.
        isAndroidPreciseLocationOnlyForLocationButton: true,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'sw'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#0F1512' },
      },
    ],
  ],
};

export default config;
