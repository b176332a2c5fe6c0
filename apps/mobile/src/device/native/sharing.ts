import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { TextFileFormat } from '../device';

const EXPORT_DIRECTORY_NAME = 'exports';
const MEDIA_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export function readClipboard(): Promise<string> {
  return getStringAsync();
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
export async function shareFile(fileName: string, text: string, format: TextFileFormat): Promise<void> {
  deleteSharedFiles();
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create();

  const exportFile = new File(exportDirectory, fileName);
  await exportFile.write(text);
  await shareAsync(exportFile.uri, MEDIA_TYPES[format]);
}
