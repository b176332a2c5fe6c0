import type { PickedFile } from '@house-hunting/mobile/src/device/device';

export async function openFileDialog(options: { accept?: string; multiple?: boolean } = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);

  const files = await new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
  input.remove();
  return files;
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const [file] = await openFileDialog();
  return file && { name: file.name, byteCount: file.size, readBytes: () => file.arrayBuffer() };
}
