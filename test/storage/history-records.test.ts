import { createWorkoutsFromSets, createHistoryFixture } from './storage-fixture';

async function readRecords(...setLists) {
  const { history } = await createHistoryFixture(createWorkoutsFromSets(...setLists));
  return history.getRecords('bench-press');
}

describe('stored records', () => {
  it('are empty for an exercise without sets', async () => {
    expect(await readRecords([{ exerciseId: 'squat' }])).toEqual({});
  });

  it('name the best set of each kind', async () => {
    const heaviest = { weight: 100, unit: 'kg', reps: 1 };
    const oneRepMax = { weight: 80, unit: 'kg', reps: 12 };
    const mostReps = { weight: 80, unit: 'kg', reps: 13 };

    expect(await readRecords([heaviest, oneRepMax], [mostReps])).toEqual({ heaviest, oneRepMax, mostReps });
  });

  it.each([
    { kind: 'heaviest', earlierSet: { weight: 195, unit: 'lb', reps: 5 } },
    { kind: 'mostReps', earlierSet: { weight: 135, unit: 'lb', reps: 12 } },
  ])('give a tie for $kind to the better set', async ({ kind, earlierSet }) => {
    const betterSet = { weight: 195, unit: 'lb', reps: 12 };

    const records = await readRecords([earlierSet], [betterSet]);

    expect(records).toMatchObject({ [kind]: betterSet });
  });

  it('compare weights across units', async () => {
    const records = await readRecords([{ weight: 220, unit: 'lb' }], [{ weight: 100, unit: 'kg' }]);

    expect(records.heaviest).toMatchObject({ weight: 100, unit: 'kg' });
  });

  it('ignore zero-rep sets', async () => {
    expect(await readRecords([{ weight: 200, reps: 0 }])).toEqual({});
  });

  it('hold only the most reps when no set has a weight', async () => {
    expect(Object.keys(await readRecords([{ weight: null }]))).toEqual(['mostReps']);
  });

  it.each([
    [
      { weight: 100, reps: 3 },
      { weight: 82.5, reps: 10 },
    ],
    [
      { weight: 82.5, reps: 10 },
      { weight: 100, reps: 3 },
    ],
  ])('keep the earlier %j when %j has an equal estimate', async (earlierSet, laterSet) => {
    expect(await readRecords([earlierSet], [laterSet])).toMatchObject({ oneRepMax: earlierSet });
  });

  it('follow an edit', async () => {
    const { history } = await createHistoryFixture(
      createWorkoutsFromSets([{ reps: 10 }], [{ id: 'typo', reps: 80 }]),
    );

    await history.editWorkout('day-2', { type: 'changeReps', setId: 'typo', reps: 8 });

    expect(await history.getRecords('bench-press')).toMatchObject({ mostReps: { reps: 10 } });
  });

  it('follow a deletion', async () => {
    const { history } = await createHistoryFixture(
      createWorkoutsFromSets([{ weight: 60 }], [{ weight: 100 }]),
    );

    await history.deleteWorkout('day-2');

    expect(await history.getRecords('bench-press')).toMatchObject({ heaviest: { weight: 60 } });
  });
});

describe('record markers', () => {
  it("skip an exercise's first workout", async () => {
    const { history, workouts } = await createHistoryFixture(
      createWorkoutsFromSets([{ weight: 60 }, { weight: 70 }]),
    );

    expect(await history.findRecordWorkoutIds(workouts)).toEqual([]);
  });

  it('compare a page with the workouts before it and within it', async () => {
    const { history, workouts } = await createHistoryFixture(
      createWorkoutsFromSets(...[70, 60, 65, 80, 75].map((weight) => [{ weight }])),
    );

    expect(await history.findRecordWorkoutIds(workouts.slice(1))).toEqual(['day-4']);
  });
});
