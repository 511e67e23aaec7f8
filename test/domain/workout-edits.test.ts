import * as fc from 'fast-check';
import { ValiError } from 'valibot';

import { applyWorkoutEdit, validateWorkoutEdit } from '../../src/domain/workout-edits';
import { createWorkout } from '../builders';
import { PROPERTY_OPTIONS, setResultArbitrary } from './arbitraries';

describe('applyWorkoutEdit', () => {
  const workout = createWorkout({ sets: [{ weight: 135, unit: 'lb', hasSampleGap: true }, {}] });
  const [set, otherSet] = workout.sets;

  it('changes reps without rewriting the load', () => {
    const { sets } = applyWorkoutEdit(workout, { type: 'changeReps', setId: set.id, reps: 9 });

    expect(sets[0]).toMatchObject({ reps: 9, weight: 135, unit: 'lb', edited: true });
  });

  it('changes the weight together with its unit', () => {
    const load = { weight: 62.5, unit: 'kg' };

    const { sets } = applyWorkoutEdit(workout, { type: 'changeLoad', setId: set.id, load });

    expect(sets[0]).toEqual({ ...set, ...load, edited: true });
  });

  it('keeps the identity of the other sets', () => {
    const { sets } = applyWorkoutEdit(workout, { type: 'changeReps', setId: set.id, reps: 9 });

    expect(sets[1]).toBe(otherSet);
  });

  it('clears the sample-gap flag when the reps are changed', () => {
    const { sets } = applyWorkoutEdit(workout, { type: 'changeReps', setId: set.id, reps: 9 });

    expect(sets[0].hasSampleGap).toBe(false);
  });

  it('confirms a flagged set without marking it as edited', () => {
    const { sets } = applyWorkoutEdit(workout, { type: 'confirmSet', setId: set.id });

    expect(sets[0]).toMatchObject({ hasSampleGap: false, edited: false });
  });

  it('does not duplicate a set that is restored while it exists', () => {
    expect(applyWorkoutEdit(workout, { type: 'restoreSet', set })).toEqual(workout);
  });

  it('restores any deleted set at its index', () => {
    const property = fc.property(fc.array(setResultArbitrary, { minLength: 1 }), fc.nat(), (sets, index) => {
      const original = createWorkout({ sets });
      const deletedSet = original.sets[index % sets.length];
      const reduced = applyWorkoutEdit(original, { type: 'deleteSet', setId: deletedSet.id });

      expect(reduced.sets).not.toContain(deletedSet);
      expect(applyWorkoutEdit(reduced, { type: 'restoreSet', set: deletedSet })).toEqual(original);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['  Felt strong 💪 ', 'Felt strong 💪'],
    ['   ', null],
    ['Truncated \ud83d', 'Truncated'],
    ['Pasted\0 text', 'Pasted text'],
  ])('stores the note %j as %j', (note, expectedNote) => {
    expect(applyWorkoutEdit(workout, { type: 'changeNote', note }).note).toBe(expectedNote);
  });
});

describe('validateWorkoutEdit', () => {
  it.each([
    { type: 'changeReps', reps: 0 },
    { type: 'changeReps', reps: 200 },
    { type: 'changeLoad', load: { weight: 999.5, unit: 'kg' } },
    { type: 'changeNote', note: '💪'.repeat(100) },
  ])('accepts the limit of $type', (edit) => {
    expect(() => validateWorkoutEdit(edit)).not.toThrow();
  });

  it.each([
    ['−1 reps', { type: 'changeReps', reps: -1 }],
    ['201 reps', { type: 'changeReps', reps: 201 }],
    ['1.5 reps', { type: 'changeReps', reps: 1.5 }],
    ['1000 kg', { type: 'changeLoad', load: { weight: 1000, unit: 'kg' } }],
    ['60.25 kg', { type: 'changeLoad', load: { weight: 60.25, unit: 'kg' } }],
    ['a note of 101 characters', { type: 'changeNote', note: 'x'.repeat(101) }],
  ])('rejects %s', (_, edit) => {
    expect(() => validateWorkoutEdit(edit)).toThrow(ValiError);
  });
});
