export interface OutgoingFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  /** The file's text in order, so that a large export is never in memory whole. */
  chunks: AsyncIterable<string>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileSharing {
  /** Writes the file and opens the system share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
