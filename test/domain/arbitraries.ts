import * as fc from 'fast-check';

import { MAX_REPS, MAX_WEIGHT, WEIGHT_RESOLUTION } from '../../src/domain/limits';
import { WEIGHT_UNITS } from '../../src/domain/schemas';

export const PROPERTY_OPTIONS = { seed: 20270108 };

export const weightArbitrary = fc
  .integer({ min: 0, max: MAX_WEIGHT / WEIGHT_RESOLUTION })
  .map((stepCount) => stepCount * WEIGHT_RESOLUTION);

export const setResultArbitrary = fc.record({
  weight: fc.option(weightArbitrary),
  unit: fc.constantFrom(...WEIGHT_UNITS),
  reps: fc.oneof(fc.integer({ min: 0, max: 15 }), fc.integer({ min: 0, max: MAX_REPS })),
});
