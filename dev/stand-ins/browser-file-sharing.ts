import type { FileSharing } from '../../src/services/file-sharing';

/** Opens the browser's file dialog. Resolves to null when the user cancels. */
export function pickBrowserFile(acceptedTypes = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A download stands in for the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ name, mimeType, chunks }) {
    const blob = new Blob(await Array.fromAsync(chunks), { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const file = await pickBrowserFile();
    return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
