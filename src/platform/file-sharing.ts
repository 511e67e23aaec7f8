import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from '../services/file-sharing';

const READ_CHUNK_BYTES = 1_000_000;

function getTransferDirectory(): Directory {
  return new Directory(Paths.cache, 'transfer');
}

/** Deletes the files that earlier exports and imports could not delete when they ended. */
export function deleteTransferFiles(): void {
  const directory = getTransferDirectory();
  if (directory.exists) directory.delete();
}

function createEmptyTransferDirectory(): Directory {
  deleteTransferFiles();
  const directory = getTransferDirectory();
  directory.create();
  return directory;
}

/** `File.text()` needs up to six times the file's size on Android's Java heap, which is often 256 MB. */
async function readTextInChunks(pickedFile: File): Promise<string> {
  // Not every Android document provider supports a file handle.
  const directory = getTransferDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, 'picked-copy');
  await pickedFile.copy(file);

  const handle = file.open(FileMode.ReadOnly);
  try {
    const decoder = new TextDecoder();
    const chunks = Array.from({ length: Math.ceil(file.size / READ_CHUNK_BYTES) }, () =>
      decoder.decode(handle.readBytes(READ_CHUNK_BYTES), { stream: true }),
    );
    return chunks.join('');
  } finally {
    handle.close();
  }
}

export const deviceFileSharing: FileSharing = {
  async shareFile({ name, mimeType, chunks }) {
    const file = new File(createEmptyTransferDirectory(), name);
    try {
      file.create();
      for await (const chunk of chunks) file.write(chunk, { append: true });
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      deleteTransferFiles();
      throw error;
    }
    // An Android app can read the file after shareAsync resolves, so it stays until the next transfer or launch.
    if (Platform.OS === 'ios') deleteTransferFiles();
  },

  async pickFile() {
    // No MIME type filter: some Android providers report a JSON file as application/octet-stream.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    // Android returns the user's own document. iOS returns a copy, which the app must delete.
    if (Platform.OS === 'ios') await file.move(createEmptyTransferDirectory());
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: () => readTextInChunks(file).finally(deleteTransferFiles),
    };
  },
};
