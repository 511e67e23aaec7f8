import type { LauncherShortcutModule } from '../../modules/launcher-shortcut';
import { isWatch } from './form-factor';

export async function publishLauncherShortcut(
  launcherShortcut: LauncherShortcutModule | null,
): Promise<void> {
  // A watch has the complication instead, and may have no shortcut service.
  if (!isWatch()) await launcherShortcut?.publishShortcut('Workout', 'watchworkout://open');
}
