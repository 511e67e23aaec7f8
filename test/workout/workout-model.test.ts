import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/durations';
import { getEndedSets, getRunningSet } from '../../src/domain/workout-queries';
import { flushPromises } from '../flush-promises';
import { createWorkoutFixture } from './workout-fixture';
import {
  cancelRest,
  createRestModel,
  createWorkoutModel,
  expectInvariants,
  getLoggedSets,
  observeApp,
} from './workout-model';

/** `toString` makes a counterexample read as a list of calls. */
function defineStep(name, weight, argumentChoices, perform) {
  const arbitrary = fc.constantFrom(...argumentChoices).map((argument) => ({
    perform: (app, model) => perform(app, argument, model),
    toString: () => `${name}(${argument ?? ''})`,
  }));
  return { arbitrary, weight };
}

const NO_ARGUMENT = [null];
const PRESS_COUNTS = [1, 2];
const DURATIONS_MS = [SECOND_MS, 20 * SECOND_MS, 80 * SECOND_MS, 100 * SECOND_MS, DAY_MS];

function pressRepeatedly(pressCount, action) {
  return Promise.all(Array.from({ length: pressCount }, () => action()));
}

const SET_STEPS = [
  defineStep('startWorkout', 1, NO_ARGUMENT, (app) => app.controller.startWorkout()),
  defineStep('startSet', 8, ['leg-press', 'squat'], (app, exerciseId) => app.controller.startSet(exerciseId)),
  defineStep('tapReps', 4, [1, 3], (app, repCount) => app.tapReps(repCount)),
  defineStep('correctReps', 2, [1, -1], (app, delta) => app.controller.correctReps(delta)),
  defineStep('switchToTapMode', 1, NO_ARGUMENT, (app) => app.controller.switchToTapMode()),
  defineStep('endSet', 8, PRESS_COUNTS, async (app, pressCount, model) => {
    const runningSet = getRunningSet(app.getWorkout());
    await pressRepeatedly(pressCount, app.controller.endSet);
    if (runningSet) model.rest = createRestModel(app);
  }),
  defineStep('adjustRest', 3, [15, -15], (app, deltaSeconds) => app.controller.adjustRest(deltaSeconds)),
  defineStep('skipRest', 1, NO_ARGUMENT, async (app, _, model) => {
    await app.controller.skipRest();
    cancelRest(model);
  }),
  defineStep('finishWorkout', 1, NO_ARGUMENT, async (app, _, model) => {
    await app.controller.finishWorkout();
    cancelRest(model);
  }),
  defineStep('discardWorkout', 1, PRESS_COUNTS, async (app, pressCount, model) => {
    await pressRepeatedly(pressCount, app.controller.discardWorkout);
    cancelRest(model);
  }),
  defineStep('saveWorkout', 2, PRESS_COUNTS, async (app, pressCount, model) => {
    const workout = app.getWorkout();
    const results = await pressRepeatedly(pressCount, app.controller.saveWorkout);
    cancelRest(model);
    if (workout && results.includes('saved')) model.savedSets.set(workout.id, getLoggedSets(workout));
  }),
];

const EDIT_STEPS = [
  defineStep('setSound', 1, [true, false], (app, sound) => app.controller.updateSettings({ sound })),
  defineStep('setRest', 1, [15, 300], (app, restSeconds) =>
    app.controller.updatePreference('leg-press', { restSeconds }),
  ),
  defineStep('changeActiveLoad', 1, [null, 0.5, 999.5], async (app, weight) => {
    const set = app.getWorkout()?.sets.at(-1);
    const load = { weight, unit: 'lb' };
    if (set) await app.controller.editWorkout(set.workoutId, { type: 'changeLoad', setId: set.id, load });
  }),
  defineStep('deleteActiveSet', 2, [0, -1], async (app, setIndex) => {
    const set = getEndedSets(app.getWorkout()).at(setIndex);
    if (set) await app.controller.deleteSet(set);
  }),
  defineStep('undoDeleteSet', 2, NO_ARGUMENT, (app) => app.controller.undoDeleteSet()),
  defineStep('changeSavedReps', 1, [0, 200], async (app, reps, model) => {
    if (model.savedSets.size === 0) return;
    const [[workoutId, [set]]] = model.savedSets;
    const edit = { type: 'changeReps', setId: set.id, reps };
    if (await app.controller.editWorkout(workoutId, edit)) set.reps = reps;
  }),
  defineStep('deleteSavedWorkout', 1, NO_ARGUMENT, async (app, _, model) => {
    const [workoutId] = model.savedSets.keys();
    if (workoutId && (await app.controller.deleteSavedWorkout(workoutId))) model.savedSets.delete(workoutId);
  }),
];

const ENVIRONMENT_STEPS = [
  defineStep('advanceClock', 5, DURATIONS_MS, (app, durationMs) => app.clock.advance(durationMs)),
  defineStep('runInBackground', 2, DURATIONS_MS, (app, durationMs) => app.runInBackground(durationMs)),
  defineStep(
    'setSystemClock',
    2,
    [-HOUR_MS, -10 * SECOND_MS, 10 * SECOND_MS, DAY_MS],
    (app, deltaMs, model) => {
      app.appState.emit('background');
      app.shiftSystemClock(deltaMs);
      app.appState.emit('foreground');
      if (deltaMs > 0) model.rest.wasClockSetForward = true;
    },
  ),
  defineStep('fillDisk', 2, ['current-state', 'history', undefined], (app, databaseName) =>
    app.databases.simulateDiskFull(databaseName),
  ),
  defineStep('freeDiskSpace', 3, NO_ARGUMENT, (app) => app.databases.freeDiskSpace()),
  defineStep('restartProcess', 3, NO_ARGUMENT, async (app, _, model) => {
    const { writtenWorkout, savedSets } = model;
    const hasSameRest = !app.getState().hasUnwrittenChanges && !getRunningSet(writtenWorkout);

    await app.restartProcess();

    const expectedWorkout = savedSets.has(writtenWorkout?.id) ? null : writtenWorkout;
    expect(app.getWorkout()?.id).toBe(expectedWorkout?.id);
    expect(getLoggedSets(app.getWorkout())).toEqual(getLoggedSets(expectedWorkout));
    if (!hasSameRest) model.rest = createRestModel(app);
  }),
];

it.each([1, 2, 3, 4])('keeps its invariants through random actions and faults (seed %i)', async (seed) => {
  const step = fc.oneof(...SET_STEPS, ...EDIT_STEPS, ...ENVIRONMENT_STEPS);

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async (steps) => {
      const app = await createWorkoutFixture();
      const model = createWorkoutModel();
      for (const { perform } of steps) {
        await perform(app, model);
        app.clock.advance(0);
        await flushPromises();
        observeApp(app, model);
        await expectInvariants(app, model);
      }
      await app.close();
    }),
    { seed, numRuns: 15 },
  );
});
