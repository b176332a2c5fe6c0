export function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

export function readClipboard(): Promise<string> {
  // A phone returns no text when the user refuses, and a browser rejects.
  return navigator.clipboard.readText().catch(() => '');
}

export async function shareText(text: string): Promise<void> {
  // Desktop Firefox and Chromium on Linux lack the Web Share API.
  if (navigator.share === undefined) {
    return copyText(text);
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) {
      throw error;
    }
  }
}

export async function shareFile(fileName: string, text: string): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([text]));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}
