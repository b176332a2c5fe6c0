import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function deleteSharedFiles(): void {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (exportDirectory.exists) exportDirectory.delete();
}

/**
 * Each export replaces the previous one. The file cannot be deleted after sharing, because on Android the
 * receiving app may read it after shareAsync resolves.
 */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  deleteSharedFiles();
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create();

  const exportFile = new File(exportDirectory, fileName);
  await exportFile.write(json);
  await shareAsync(exportFile.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
