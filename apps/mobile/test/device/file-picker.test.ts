import { File } from 'expo-file-system';
import { pickFile } from '../../src/device/native/file-picker';

it('resolves with undefined when the user cancels', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await pickFile()).toBeUndefined();
});

it.each([
  ['file:///tmp/January%20units.xlsx', 'January units.xlsx'],
  ['content://com.android.externalstorage.documents/document/primary%3ADownload%2Funits.csv', 'units.csv'],
  ['content://com.android.providers.downloads.documents/document/msf%3A31', undefined],
])('names %s as %s', async (uri, expectedName) => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: { uri, size: 8 }, canceled: false });

  expect(await pickFile()).toMatchObject({ name: expectedName, byteCount: 8 });
});
