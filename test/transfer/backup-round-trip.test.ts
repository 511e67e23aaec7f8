import * as fc from 'fast-check';

import { COUNT_MODES, EXERCISE_IDS } from '../../src/domain/exercises';
import {
  MAX_NOTE_LENGTH,
  MAX_REPS,
  MAX_REST_SECONDS,
  MAX_UTC_OFFSET_MINUTES,
  MIN_REST_SECONDS,
} from '../../src/domain/limits';
import { SENSITIVITIES, WEIGHT_UNITS } from '../../src/domain/schemas';
import { createWorkout } from '../builders';
import { weightArbitrary } from '../domain/arbitraries';
import { createBackupText, createDailyWorkouts, createTransferFixture } from './transfer-fixture';

const timestampArbitrary = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toJSON());
const nullableWeightArbitrary = fc.option(weightArbitrary);
const unitArbitrary = fc.constantFrom(...WEIGHT_UNITS);
const exerciseIdArbitrary = fc.constantFrom(...EXERCISE_IDS);
const countModeArbitrary = fc.constantFrom(...COUNT_MODES);
const restSecondsArbitrary = fc.integer({ min: MIN_REST_SECONDS, max: MAX_REST_SECONDS });
const noteCharacterArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', '\\', '\n', '\r', '\t', '\u2028'),
);
const noteArbitrary = fc
  .string({ unit: noteCharacterArbitrary, maxLength: 60, size: 'max' })
  .filter((text) => text.length <= MAX_NOTE_LENGTH);

const setArbitrary = fc.record({
  id: fc.uuid(),
  exerciseId: exerciseIdArbitrary,
  order: fc.nat(),
  reps: fc.nat(MAX_REPS),
  weight: nullableWeightArbitrary,
  unit: unitArbitrary,
  startedAt: timestampArbitrary,
  endedAt: timestampArbitrary,
  lastRepAt: fc.option(timestampArbitrary),
  restSeconds: restSecondsArbitrary,
  countMode: countModeArbitrary,
  edited: fc.boolean(),
  hasSampleGap: fc.boolean(),
});

const workoutArbitrary = fc
  .record({
    id: fc.uuid(),
    startedAt: timestampArbitrary,
    utcOffsetMinutes: fc.integer({ min: -MAX_UTC_OFFSET_MINUTES, max: MAX_UTC_OFFSET_MINUTES }),
    endedAt: fc.option(timestampArbitrary),
    note: fc.option(noteArbitrary),
    sets: fc.uniqueArray(setArbitrary, { minLength: 1, selector: (set) => set.id }),
  })
  .map(createWorkout);

const dataArbitrary = fc.record({
  workouts: fc.uniqueArray(workoutArbitrary, { selector: (workout) => workout.id }),
  settings: fc.record({
    unit: unitArbitrary,
    haptics: fc.boolean(),
    sound: fc.boolean(),
    sensitivity: fc.constantFrom(...SENSITIVITIES),
  }),
  preferences: fc.array(
    fc.record({
      exerciseId: exerciseIdArbitrary,
      restSeconds: restSecondsArbitrary,
      lastWeight: nullableWeightArbitrary,
      unit: unitArbitrary,
      countMode: countModeArbitrary,
    }),
  ),
});

it('restores any backup without loss', async () => {
  const property = fc.asyncProperty(dataArbitrary, async ({ workouts, settings, preferences }) => {
    const source = await createTransferFixture(workouts);
    await source.controller.updateSettings(settings);
    for (const preference of preferences) {
      await source.controller.updatePreference(preference.exerciseId, preference);
    }
    const target = await createTransferFixture();

    await target.restoreBackup((await source.shareBackup()).text);

    const restoredData = await target.readData();
    expect(restoredData.workouts).toHaveLength(workouts.length);
    expect(restoredData).toEqual(await source.readData());
    await Promise.all([source.close(), target.close()]);
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});

it.each([0, 100, 101, 250])(
  'restores a backup of %i workouts, whatever its page count',
  async (workoutCount) => {
    const workouts = createDailyWorkouts(workoutCount);
    const { restoreBackup, readData } = await createTransferFixture();

    await restoreBackup(await createBackupText(workouts));

    expect((await readData()).workouts).toEqual(workouts);
  },
);
