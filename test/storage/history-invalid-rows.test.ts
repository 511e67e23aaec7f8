import {
  createWorkoutsFromSets,
  createHistoryFixture,
  getIds,
  listAllWorkouts,
  listPages,
} from './storage-fixture';

const INVALIDATE_SET = "UPDATE sets SET restSeconds = 0 WHERE id = 'heavy'";
const INVALIDATE_WORKOUT = "UPDATE workouts SET endedAt = 'yesterday' WHERE id = 'day-2'";

async function createDamagedFixture(damageSql) {
  const fixture = await createHistoryFixture(
    createWorkoutsFromSets(
      [{ weight: 60 }],
      [
        { id: 'heavy', weight: 100 },
        { id: 'light', weight: 50 },
      ],
    ),
  );
  fixture.databases.runSql('history', damageSql);
  return fixture;
}

describe.each([
  { rowKind: 'set', damageSql: INVALIDATE_SET, visibleWeights: [60, 50] },
  { rowKind: 'workout', damageSql: INVALIDATE_WORKOUT, visibleWeights: [60] },
])('an invalid $rowKind in the history', ({ damageSql, visibleWeights }) => {
  it('is left out of the pages', async () => {
    const { history } = await createDamagedFixture(damageSql);

    expect(await listAllWorkouts(history)).toMatchObject(
      visibleWeights.map((weight) => ({ sets: [{ weight }] })),
    );
  });

  it('is left out of the day totals', async () => {
    const { history } = await createDamagedFixture(damageSql);

    expect(await history.listDayTotals('2027-01-01', '2027-01-02')).toMatchObject(
      visibleWeights.map(() => ({ setCount: 1 })),
    );
  });

  it('is left out of the records', async () => {
    const { history } = await createDamagedFixture(damageSql);

    expect(await history.getRecords('bench-press')).toMatchObject({ heaviest: { weight: 60 } });
  });

  it('is left out of the chart', async () => {
    const { history } = await createDamagedFixture(damageSql);

    const points = await history.listProgressPoints('bench-press');

    expect(points.map((point) => point.topWeightKg)).toEqual(visibleWeights);
  });

  it('is left out of the last performance', async () => {
    const { history } = await createDamagedFixture(damageSql);

    const performances = await history.getLastPerformances();

    expect(performances['bench-press'].sets).toMatchObject([{ weight: visibleWeights.at(-1) }]);
  });

  it('is counted as one invalid row', async () => {
    const { history } = await createDamagedFixture(damageSql);

    expect(await history.countRows()).toEqual({ workoutCount: visibleWeights.length, invalidRowCount: 1 });
  });

  it.each([
    ['an edit', (history) => history.editWorkout('day-2', { type: 'deleteSet', setId: 'heavy' })],
    ['a deletion', (history) => history.deleteWorkout('day-2')],
    ['a restore', (history, workouts) => history.insertWorkouts(workouts)],
  ])('stays on disk through %s of the workout', async (_, writeHistory) => {
    const { history, databases, workouts } = await createDamagedFixture(damageSql);
    const readHiddenSet = () => databases.runSql('history', "SELECT * FROM sets WHERE id = 'heavy'");
    const expectedRows = readHiddenSet();

    await writeHistory(history, workouts);

    expect(readHiddenSet()).toEqual(expectedRows);
    expect(await history.countRows()).toMatchObject({ invalidRowCount: 1 });
  });
});

describe('invalid rows in the history', () => {
  it('do not shorten a page', async () => {
    const { history } = await createDamagedFixture(INVALIDATE_WORKOUT);

    expect((await listPages(history, 1)).map(getIds)).toEqual([['day-1']]);
  });

  it('still count as stored ids', async () => {
    const { history } = await createDamagedFixture(INVALIDATE_WORKOUT);

    expect(await history.findStoredIds(['day-2'])).toEqual(new Set(['day-2']));
  });

  it('include a set whose workout has no row', async () => {
    const { history } = await createDamagedFixture(
      "UPDATE sets SET workoutId = 'missing' WHERE id = 'heavy'",
    );

    expect(await history.countRows()).toMatchObject({ invalidRowCount: 1 });
  });

  it('do not block the restore of a deleted workout', async () => {
    const { history, workouts } = await createDamagedFixture(INVALIDATE_SET);
    await history.deleteWorkout('day-2');

    await history.insertWorkouts(workouts);

    expect(await listAllWorkouts(history)).toEqual(workouts);
  });
});
