type BackupErrorReason =
  | 'too-large'
  | 'unreadable'
  | 'empty'
  | 'truncated'
  | 'foreign'
  | 'newer-version'
  | 'invalid-value'
  | 'duplicate-id';

/** The picked or exported file cannot be restored. Nothing has been stored or shared. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(`Unusable backup file: ${reason}.`, options);
  }
}
