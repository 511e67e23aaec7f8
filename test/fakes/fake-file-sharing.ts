import type { FileSharing, OutgoingFile, PickedFile } from '../../src/services/file-sharing';

interface SharedFile extends Omit<OutgoingFile, 'chunks'> {
  text: string;
}

interface FakeFileSharing extends FileSharing {
  /** Oldest first. */
  sharedFiles: SharedFile[];
  /** Sets the result of `pickFile`. Null, the initial value, means that the user cancels. */
  setPickedFile(file: PickedFile | null): void;
}

export function createPickedFile(text: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    name: 'backup.json',
    sizeBytes: Buffer.byteLength(text),
    readText: async () => text,
    ...overrides,
  };
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;

  return {
    sharedFiles,
    setPickedFile(file) {
      pickedFile = file;
    },
    async shareFile({ name, mimeType, chunks }) {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      sharedFiles.push({ name, mimeType, text });
    },
    pickFile: async () => pickedFile,
  };
}
