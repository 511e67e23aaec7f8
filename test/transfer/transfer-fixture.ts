import type { Workout } from '../../src/domain/schemas';
import { exportBackup } from '../../src/transfer/backup-export';
import { applyRestore, prepareRestore } from '../../src/transfer/backup-restore';
import { exportCsv } from '../../src/transfer/csv-export';
import { launchApp } from '../../src/workout/launch-app';
import { createWorkout } from '../builders';
import { createPickedFile } from '../fakes/fake-file-sharing';
import { createFakeServices } from '../fakes/fake-services';

export function createDailyWorkouts(workoutCount: number) {
  return Array.from({ length: workoutCount }, (_, index) =>
    createWorkout({ id: `workout-${index + 1}`, startedAt: new Date(Date.UTC(2026, 0, index + 1)).toJSON() }),
  );
}

/** A launched app on real SQLite, with `workouts` in its history. */
export async function createTransferFixture(workouts: Workout[] = []) {
  const services = createFakeServices();
  const { clock, databases, fileSharing } = services;
  const { controller, history, close } = await launchApp(services, jest.fn());
  await history.insertWorkouts(workouts);

  const progressFractions: number[] = [];
  const onProgress = (fraction: number) => void progressFractions.push(fraction);
  const request = { history, fileSharing, clock, controller, onProgress };
  const getSharedText = () => fileSharing.sharedFiles.at(-1)!.text;
  const planRestore = (text: string) => prepareRestore({ ...request, file: createPickedFile(text) });

  return {
    ...request,
    request,
    databases,
    progressFractions,
    close,
    planRestore,
    restoreBackup: async (text: string) => applyRestore({ ...request, plan: await planRestore(text) }),
    async shareCsv() {
      const report = await exportCsv(request);
      return { report, text: getSharedText() };
    },
    async shareBackup() {
      const { settings, preferences } = controller.store.getState();
      const report = await exportBackup({ ...request, settings, preferences });
      return { report, text: getSharedText() };
    },
    async readData() {
      const { settings, preferences } = controller.store.getState();
      const page = await history.listWorkouts({ cursor: null, limit: 1000, order: 'oldest-first' });
      return { workouts: page.workouts, settings, preferences };
    },
  };
}

/** The backup that another phone with `workouts` and its unit set to pounds would write. */
export async function createBackupText(workouts: Workout[]) {
  const { controller, shareBackup, close } = await createTransferFixture(workouts);
  await controller.updateSettings({ unit: 'lb' });
  const { text } = await shareBackup();
  await close();
  return text;
}
