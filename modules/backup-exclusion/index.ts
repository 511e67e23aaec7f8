import { requireOptionalNativeModule } from 'expo';

export interface BackupExclusionModule {
  /** Creates the directory if it is missing. `path` is a file-system path, not a URL. */
  excludeDirectory(path: string): Promise<void>;
}

/** Returns null on Android. */
export function loadBackupExclusionModule(): BackupExclusionModule | null {
  return requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion');
}
