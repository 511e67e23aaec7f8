import { File, Paths } from 'expo-file-system';
import { mock } from 'jest-mock-extended';

import type { BackupExclusionModule } from '../../modules/backup-exclusion';
import type { LauncherShortcutModule } from '../../modules/launcher-shortcut';
import { publishLauncherShortcut } from '../../src/platform/launcher-shortcut';
import { protectStoredData } from '../../src/platform/storage-privacy';
import { simulateDevice } from './simulate-device';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));

it("excludes the databases' directory from iOS backups", async () => {
  const backupExclusion = mock<BackupExclusionModule>();

  await protectStoredData(backupExclusion);

  expect(backupExclusion.excludeDirectory).toHaveBeenCalledWith('/Documents/SQLite');
});

it('deletes an export that the previous launch left in the cache', async () => {
  const staleExport = new File(Paths.cache, 'transfer', 'workouts.csv');
  staleExport.create({ intermediates: true });

  await protectStoredData(null);

  expect(staleExport.exists).toBe(false);
});

it('publishes a shortcut to /open on an Android phone', async () => {
  simulateDevice('android-phone');
  const launcherShortcut = mock<LauncherShortcutModule>();

  await publishLauncherShortcut(launcherShortcut);

  expect(launcherShortcut.publishShortcut).toHaveBeenCalledWith('Workout', 'watchworkout://open');
});

it('publishes no shortcut on a watch', async () => {
  simulateDevice('watch');
  const launcherShortcut = mock<LauncherShortcutModule>();

  await publishLauncherShortcut(launcherShortcut);

  expect(launcherShortcut.publishShortcut).not.toHaveBeenCalled();
});
