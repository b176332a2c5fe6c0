import config from '../app.config';

function getPluginOptions(pluginName: string) {
  return config.plugins?.find((plugin) => plugin[0] === pluginName)?.[1];
}

it('disables Android backups', () => {
  expect(config.android?.allowBackup).toBe(false);
});

it('disables cleartext traffic on Android', () => {
  expect(getPluginOptions('expo-build-properties').android.usesCleartextTraffic).toBe(false);
});

it('disables arbitrary loads on iOS', () => {
  expect(config.ios?.infoPlist?.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it.each([
  ['expo-image-picker', 'microphonePermission'],
  ['expo-location', 'locationAlwaysPermission'],
  ['expo-location', 'locationAlwaysAndWhenInUsePermission'],
  ['expo-location', 'motionUsagePermission'],
  ['expo-secure-store', 'faceIDPermission'],
])('disables the %s default %s', (pluginName, optionName) => {
  expect(getPluginOptions(pluginName)[optionName]).toBe(false);
});

it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription', 'NSLocationWhenInUseUsageDescription'])(
  'translates the iOS permission text %s',
  (key) => {
    expect(config.locales).toMatchObject({
      en: { ios: { [key]: expect.stringContaining(' you') } },
      sw: { ios: { [key]: expect.stringContaining('nyumba') } },
    });
  },
);

it("allows the permission of the system's location button", () => {
  expect(config.android?.blockedPermissions).not.toContain('android.permission.USE_LOCATION_BUTTON');
});

it('limits the precise location on Android to that button', () => {
  expect(getPluginOptions('expo-location').isAndroidPreciseLocationOnlyForLocationButton).toBe(true);
});
