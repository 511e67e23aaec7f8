import { randomUUID } from 'node:crypto';

import { exportBackup } from '../../src/transfer/backup-export';
import { MAX_BACKUP_SIZE_BYTES } from '../../src/transfer/backup-format';
import { createWorkout } from '../builders';
import { createBackupText, createDailyWorkouts, createTransferFixture } from './transfer-fixture';

it('shares one JSON file named after the date', async () => {
  const { clock, fileSharing, shareBackup } = await createTransferFixture();
  clock.setNowMs(Date.parse('2027-03-04T12:00:00.000Z'));

  await shareBackup();

  expect(fileSharing.sharedFiles).toMatchObject([
    { name: 'workout-backup-2027-03-04.json', mimeType: 'application/json' },
  ]);
});

it('leaves out the active workout', async () => {
  const { controller, shareBackup } = await createTransferFixture([createWorkout({ id: 'saved' })]);
  await controller.startWorkout();
  await controller.startSet('squat');

  const { text } = await shareBackup();

  expect(JSON.parse(text).workouts).toMatchObject([{ id: 'saved' }]);
});

describe.each([
  ['an invalid workout', "UPDATE workouts SET startedAt = 'yesterday' WHERE id = 'workout-1'", [1]],
  ['an active workout', "UPDATE workouts SET status = 'active' WHERE id = 'workout-1'", [1]],
  ['an invalid set', "UPDATE sets SET reps = 201 WHERE workoutId = 'workout-1'", [0, 1]],
  ['a running set', "UPDATE sets SET endedAt = NULL WHERE workoutId = 'workout-1'", [0, 1]],
])('with %s in history', (_, sql, expectedSetCounts) => {
  async function shareDamagedHistory() {
    const { databases, shareBackup } = await createTransferFixture(createDailyWorkouts(2));
    databases.runSql('history', sql);
    return shareBackup();
  }

  it('reports the row', async () => {
    const { report } = await shareDamagedHistory();

    expect(report).toEqual({ workoutCount: expectedSetCounts.length, invalidRowCount: 1 });
  });

  it('writes a restorable backup of the other rows', async () => {
    const { planRestore } = await createTransferFixture();

    const plan = await planRestore((await shareDamagedHistory()).text);

    expect(plan.newWorkouts.map((workout) => workout.sets.length)).toEqual(expectedSetCounts);
  });
});

it('rejects and shares nothing when a later page cannot be read', async () => {
  const { controller, databases, fileSharing, request } = await createTransferFixture(
    createDailyWorkouts(150),
  );
  const { settings, preferences } = controller.store.getState();
  const onProgress = () => databases.simulateIoError('history');

  await expect(exportBackup({ ...request, settings, preferences, onProgress })).rejects.toThrow(
    'disk I/O error',
  );

  expect(fileSharing.sharedFiles).toEqual([]);
});

it('fits 20,000 workouts of 20 sets with the longest values into the size limit', async () => {
  const longSet = {
    exerciseId: 'overhead-press',
    reps: 200,
    weight: 999.5,
    restSeconds: 300,
    lastRepAt: '2027-01-06T17:00:20.000Z',
  } as const;
  const workouts = Array.from({ length: 10 }, () =>
    createWorkout({
      id: randomUUID(),
      note: '重'.repeat(100),
      sets: Array.from({ length: 20 }, () => ({ ...longSet, id: randomUUID() })),
    }),
  );

  const bytesPerWorkout = Buffer.byteLength(await createBackupText(workouts)) / workouts.length;

  expect(bytesPerWorkout * 20_000).toBeLessThan(MAX_BACKUP_SIZE_BYTES);
});

it('rejects and shares nothing when the encoded file would exceed the size limit', async () => {
  const { fileSharing, history, shareBackup } = await createTransferFixture();
  // Each character takes three bytes in UTF-8, so the file's character count stays below the limit.
  const workout = createWorkout({ note: '重'.repeat(MAX_BACKUP_SIZE_BYTES / 3) });
  jest.spyOn(history, 'listWorkouts').mockResolvedValue({ workouts: [workout], nextCursor: null });

  await expect(shareBackup()).rejects.toMatchObject({
    userMessage: 'Your history is over the 100 MB that a backup can hold. Export it as CSV to keep a copy.',
  });

  expect(fileSharing.sharedFiles).toEqual([]);
});
