import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { createNativeDevice } from '../../src/device/native/create-native-device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-haptics');
jest.mock('expo-secure-store');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const API_URL = 'https://api.example.com';

it('writes a storage value to AsyncStorage', async () => {
  await createNativeDevice(API_URL).storage.setItem('draft', '{}');

  expect(await AsyncStorage.getItem('draft')).toBe('{}');
});

it('writes a secureStorage value only to SecureStore', async () => {
  await createNativeDevice(API_URL).secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', expect.anything());
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it.each(['success', 'error'] as const)('triggers the %s notification haptic', (kind) => {
  createNativeDevice(API_URL).triggerHaptic(kind);

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(kind);
});
