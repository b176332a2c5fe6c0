import { File } from 'expo-file-system';
import type { PickedFile } from '../device';

/** On Android the URI ends with a document id: a path such as `primary:Download/units.csv`, or an opaque `msf:31`. */
function findFileName(uri: string): string | undefined {
  return /[^/:]+\.[a-z]{3,4}$/i.exec(decodeURIComponent(uri))?.[0];
}

/** Offers every type, because providers give CSV files many media types, such as `application/octet-stream`. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync();
  return file ? { name: findFileName(file.uri), byteCount: file.size, readBytes: () => file.arrayBuffer() } : undefined;
}
