import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from '../../src/device/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportDirectory = new Directory(Paths.cache, 'exports');

describe('shareFile', () => {
  it('shares the file with the JSON media type', async () => {
    await shareFile('data.json', '{}', 'json');

    const expectedUri = new File(exportDirectory, 'data.json').uri;
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, expect.objectContaining({ mimeType: 'application/json' }));
  });

  it('leaves the file readable for the receiving app', async () => {
    await shareFile('data.json', '{"name":"Amina"}', 'json');

    expect(await new File(exportDirectory, 'data.json').text()).toBe('{"name":"Amina"}');
  });

  it('deletes the previous export', async () => {
    await shareFile('first.json', '{}', 'json');

    await shareFile('second.json', '{}', 'json');

    expect(exportDirectory.list().map((file) => file.name)).toEqual(['second.json']);
  });
});
