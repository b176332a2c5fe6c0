import { Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../../src/device/native/secure-storage';

jest.mock('expo-secure-store');

function deleteAppFiles() {
  Paths.document.list().forEach((entry) => entry.delete());
}

beforeEach(async () => {
  await secureStorage.setItem('token', 'secret');
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('secret');
});

it('returns a value that this install stored', async () => {
  expect(await secureStorage.getItem('token')).toBe('secret');
});

it('ignores a value that the keychain kept from an earlier install', async () => {
  deleteAppFiles();

  expect(await secureStorage.getItem('token')).toBeNull();
});
