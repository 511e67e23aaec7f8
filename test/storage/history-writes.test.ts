import { createSampleHistory } from '../../dev/sample-history';
import { openHistoryStore } from '../../src/storage/open-history-store';
import { createSet, createWorkout } from '../builders';
import { createWorkoutsFromSets, createHistoryFixture, getIds, listAllWorkouts } from './storage-fixture';

const MANY_WORKOUTS = createSampleHistory({
  workoutCount: 250,
  nowMs: Date.UTC(2027, 0, 1),
  utcOffsetMinutes: 60,
});

describe('insertWorkouts', () => {
  it('stores workouts that read back whole after a restart', async () => {
    const { databases } = await createHistoryFixture(MANY_WORKOUTS);

    databases.simulateProcessDeath();

    expect(await listAllWorkouts(await openHistoryStore(databases, jest.fn()))).toEqual(MANY_WORKOUTS);
  });

  it('resolves to the number of workouts that were new', async () => {
    const { history, workouts } = await createHistoryFixture();

    expect(await history.insertWorkouts([...workouts, createWorkout({ id: 'new' })])).toBe(1);
  });

  it('leaves a stored workout as it is when its id comes again', async () => {
    const { history, workouts } = await createHistoryFixture();

    await history.insertWorkouts([createWorkout({ note: 'Other copy', sets: [{ reps: 1 }, { reps: 2 }] })]);

    expect(await listAllWorkouts(history)).toEqual(workouts);
  });

  it('stores the first of two workouts with one id', async () => {
    const { history, workouts } = await createHistoryFixture([
      createWorkout(),
      createWorkout({ note: 'Second' }),
    ]);

    expect(await listAllWorkouts(history)).toEqual([workouts[0]]);
  });

  it('keeps both sets when two workouts use one set id', async () => {
    const { history, workouts } = await createHistoryFixture(
      createWorkoutsFromSets([{ id: 'same' }], [{ id: 'same' }]),
    );

    expect(await listAllWorkouts(history)).toEqual(workouts);
  });

  it.each([
    ['a weight between steps', createWorkout({ sets: [{ weight: 60.25 }] })],
    ["another workout's set", { ...createWorkout(), sets: [createSet({ workoutId: 'other' })] }],
  ])('stores nothing when the last of many workouts has %s', async (_, invalidWorkout) => {
    const { history } = await createHistoryFixture([]);

    await expect(history.insertWorkouts([...MANY_WORKOUTS, invalidWorkout])).rejects.toMatchObject({
      name: 'ValiError',
    });

    expect(await listAllWorkouts(history)).toEqual([]);
  });

  it('reports progress up to the number of workouts', async () => {
    const { history } = await createHistoryFixture([]);
    const onProgress = jest.fn();

    await history.insertWorkouts(MANY_WORKOUTS, onProgress);

    expect(onProgress.mock.calls).toEqual([[100], [200], [250]]);
  });

  it('needs two INSERT statements for each hundred workouts', async () => {
    const { databases } = await createHistoryFixture(MANY_WORKOUTS);

    expect(databases.listStatements().filter(({ sql }) => sql.startsWith('INSERT'))).toHaveLength(6);
  });
});

describe('editWorkout', () => {
  it.each([
    [{ type: 'changeReps', setId: 'first', reps: 9 }, { sets: [{ reps: 9, edited: true }, { reps: 8 }] }],
    [
      { type: 'changeLoad', setId: 'first', load: { weight: null, unit: 'lb' } },
      { sets: [{ weight: null, unit: 'lb' }, { weight: 60 }] },
    ],
    [{ type: 'deleteSet', setId: 'first' }, { sets: [{ id: 'second' }] }],
    [{ type: 'changeNote', note: `It's "heavy" 💪` }, { note: `It's "heavy" 💪` }],
  ])('stores %j', async (edit, expectedWorkout) => {
    const { history } = await createHistoryFixture([
      createWorkout({ sets: [{ id: 'first' }, { id: 'second' }] }),
    ]);

    await history.editWorkout('workout-1', edit);

    expect(await history.getWorkout('workout-1')).toMatchObject(expectedWorkout);
  });

  it('restores a deleted set at its index', async () => {
    const workout = createWorkout({ sets: [{}, {}, {}] });
    const { history } = await createHistoryFixture([workout]);
    await history.editWorkout(workout.id, { type: 'deleteSet', setId: workout.sets[1].id });

    await history.editWorkout(workout.id, { type: 'restoreSet', set: workout.sets[1] });

    expect(await history.getWorkout(workout.id)).toEqual(workout);
  });

  it('rejects a value out of range and keeps the workout', async () => {
    const { history, workouts } = await createHistoryFixture();
    const edit = { type: 'changeReps', setId: workouts[0].sets[0].id, reps: 201 };

    await expect(history.editWorkout('workout-1', edit)).rejects.toMatchObject({ name: 'ValiError' });

    expect(await listAllWorkouts(history)).toEqual(workouts);
  });

  it('does nothing for an unknown id', async () => {
    const { history, workouts } = await createHistoryFixture();

    await history.editWorkout('unknown', { type: 'changeNote', note: 'Heavy' });

    expect(await listAllWorkouts(history)).toEqual(workouts);
  });
});

describe('deleteWorkout', () => {
  it('removes the rows of that workout only', async () => {
    const { history, databases } = await createHistoryFixture(createWorkoutsFromSets([{}], [{}]));

    await history.deleteWorkout('day-1');

    const rows = databases.runSql('history', 'SELECT id FROM workouts UNION ALL SELECT id FROM sets');
    expect(getIds(rows)).toEqual(['day-2', 'day-2-set-0']);
  });
});

describe('the history queue', () => {
  it('applies both of two overlapping edits', async () => {
    const { history } = await createHistoryFixture();

    await Promise.all([
      history.editWorkout('workout-1', { type: 'changeNote', note: 'Heavy' }),
      history.editWorkout('workout-1', { type: 'changeReps', setId: 'workout-1-set-0', reps: 9 }),
    ]);

    expect(await history.getWorkout('workout-1')).toMatchObject({ note: 'Heavy', sets: [{ reps: 9 }] });
  });

  it('shows a read no rows of a transaction that later fails', async () => {
    const { history } = await createHistoryFixture([]);
    let pendingRead;

    await Promise.allSettled([
      history.insertWorkouts([...MANY_WORKOUTS, createWorkout({ id: '' })], () => {
        pendingRead ??= listAllWorkouts(history);
      }),
    ]);

    expect(await pendingRead).toEqual([]);
  });
});

describe('history subscribers', () => {
  it('are notified when another connection can see the change', async () => {
    const { history, databases } = await createHistoryFixture();
    const rowsAtNotification = [];
    history.subscribe(() =>
      rowsAtNotification.push(...databases.runSql('history', 'SELECT note FROM workouts')),
    );

    await history.editWorkout('workout-1', { type: 'changeNote', note: 'Heavy' });

    expect(rowsAtNotification).toEqual([{ note: 'Heavy' }]);
  });

  it('are not notified of a failed write', async () => {
    const { history, databases } = await createHistoryFixture();
    const listener = jest.fn();
    history.subscribe(listener);
    databases.simulateDiskFull();

    await Promise.allSettled([history.deleteWorkout('workout-1')]);

    expect(listener).not.toHaveBeenCalled();
  });

  it('are not notified after they unsubscribe', async () => {
    const { history } = await createHistoryFixture();
    const listener = jest.fn();
    const unsubscribe = history.subscribe(listener);
    unsubscribe();

    await history.deleteWorkout('workout-1');

    expect(listener).not.toHaveBeenCalled();
  });
});
