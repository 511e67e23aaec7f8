import { createWorkout } from '../builders';
import { createWorkoutsFromSets, createHistoryFixture, getIds, listPages } from './storage-fixture';

describe('listWorkouts', () => {
  it('returns one empty page for an empty history', async () => {
    const { history } = await createHistoryFixture([]);

    expect(await listPages(history, 2)).toEqual([[]]);
  });

  it.each([
    ['newest-first', [['day-3', 'day-2'], ['day-1']]],
    ['oldest-first', [['day-1', 'day-2'], ['day-3']]],
  ])('pages %s, whatever the order of insertion', async (order, expectedIds) => {
    const [first, second, third] = createWorkoutsFromSets([{}], [{}], [{}]);
    const { history } = await createHistoryFixture([second, third, first]);

    expect((await listPages(history, 2, order)).map(getIds)).toEqual(expectedIds);
  });

  it('gives a full last page no cursor', async () => {
    const { history } = await createHistoryFixture(createWorkoutsFromSets([{}], [{}]));

    expect(await listPages(history, 2)).toHaveLength(1);
  });

  it('lists workouts with the same start once each', async () => {
    const { history } = await createHistoryFixture(['b', 'c', 'a'].map((id) => createWorkout({ id })));

    expect((await listPages(history, 2)).map(getIds)).toEqual([['c', 'b'], ['a']]);
  });

  it('continues from a cursor whose workout was deleted', async () => {
    const { history } = await createHistoryFixture(createWorkoutsFromSets([{}], [{}]));
    const { nextCursor } = await history.listWorkouts({ cursor: null, limit: 1, order: 'newest-first' });
    await history.deleteWorkout(nextCursor.id);

    const page = await history.listWorkouts({ cursor: nextCursor, limit: 1, order: 'newest-first' });

    expect(getIds(page.workouts)).toEqual(['day-1']);
  });
});

describe('lookups by id', () => {
  it('returns null for an unknown workout', async () => {
    const { history } = await createHistoryFixture();

    expect(await history.getWorkout('unknown')).toBeNull();
  });

  it("finds the stored ids among more ids than SQLite's parameter limit", async () => {
    const { history } = await createHistoryFixture();
    const workoutIds = Array.from({ length: 40_000 }, (_, index) => `workout-${index}`);

    expect(await history.findStoredIds(workoutIds)).toEqual(new Set(['workout-1']));
  });
});

describe('listDayTotals', () => {
  it('adds up the workouts and sets of a day', async () => {
    const { history } = await createHistoryFixture([
      createWorkout({ id: 'morning', startedAt: '2027-01-06T07:00:00.000Z', sets: [{}, { reps: 0 }] }),
      createWorkout({ id: 'evening', startedAt: '2027-01-06T19:00:00.000Z', sets: [{}] }),
    ]);

    expect(await history.listDayTotals('2027-01-04', '2027-01-10')).toEqual([
      { localDate: '2027-01-06', workoutCount: 2, setCount: 3 },
    ]);
  });

  it('includes both ends of the range and nothing outside it', async () => {
    const { history } = await createHistoryFixture(createWorkoutsFromSets([{}], [{}], [{}], [{}]));

    const totals = await history.listDayTotals('2027-01-02', '2027-01-03');

    expect(totals.map((day) => day.localDate)).toEqual(['2027-01-02', '2027-01-03']);
  });

  it.each([
    ['2027-01-03T23:55:00.000Z', 60],
    ['2027-01-03T06:00:00.000Z', 18 * 60],
    ['2027-01-05T17:59:59.999Z', -18 * 60],
    ['2027-01-03T18:15:00.000Z', 5 * 60 + 45],
  ])('counts a start at %s with offset %i on local 4 January', async (startedAt, utcOffsetMinutes) => {
    const { history } = await createHistoryFixture([createWorkout({ startedAt, utcOffsetMinutes })]);

    expect(await history.listDayTotals('2027-01-04', '2027-01-04')).toMatchObject([
      { localDate: '2027-01-04' },
    ]);
  });
});

describe('getLastPerformances', () => {
  it("returns each exercise's sets from its own latest workout", async () => {
    const [older, newer] = createWorkoutsFromSets([{ exerciseId: 'squat' }, {}], [{ reps: 7 }, { reps: 6 }]);
    const { history } = await createHistoryFixture([newer, older]);

    expect(await history.getLastPerformances()).toEqual({
      squat: { startedAt: older.startedAt, utcOffsetMinutes: 0, sets: [older.sets[0]] },
      'bench-press': { startedAt: newer.startedAt, utcOffsetMinutes: 0, sets: newer.sets },
    });
  });

  it('ignores zero-rep sets', async () => {
    const { history } = await createHistoryFixture(
      createWorkoutsFromSets([{ reps: 5 }, { reps: 0 }], [{ reps: 0 }]),
    );

    expect(await history.getLastPerformances()).toMatchObject({ 'bench-press': { sets: [{ reps: 5 }] } });
  });
});

describe('query plans', () => {
  const cursor = { startedAt: '2027-02-01T00:00:00.000Z', id: 'cursor' };

  it.each([
    ['insertWorkouts', [[createWorkout({ id: 'new' })]]],
    ['editWorkout', ['workout-1', { type: 'changeNote', note: 'Heavy' }]],
    ['deleteWorkout', ['workout-1']],
    ['listWorkouts', [{ cursor, limit: 20, order: 'newest-first' }]],
    ['listDayTotals', ['2027-01-04', '2027-01-10']],
    ['getLastPerformances', []],
    ['findRecordWorkoutIds', [[createWorkout()]]],
    ['listTrainedExercises', []],
    ['listProgressPoints', ['squat']],
  ])('%s scans neither table', async (method, parameters) => {
    const { history, databases } = await createHistoryFixture();
    const setupStatementCount = databases.listStatements().length;

    await history[method](...parameters);

    const plan = databases
      .listStatements()
      .slice(setupStatementCount)
      .flatMap((statement) =>
        databases.runSql('history', `EXPLAIN QUERY PLAN ${statement.sql}`, statement.parameters),
      )
      .map((step) => step.detail)
      .join('\n');
    expect(plan).toMatch(/SEARCH (sets|workouts)/);
    expect(plan).not.toMatch(/SCAN (sets|workouts|record)|AUTOMATIC/);
  });
});
