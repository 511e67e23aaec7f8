import type { StepperControl } from '../../components/stepper';
import type { ExerciseId } from '../../domain/exercises';
import { MAX_WEIGHT } from '../../domain/limits';
import type { WeightUnit } from '../../domain/schemas';
import { getDisplayWeight, type Load, stepWeight } from '../../domain/weights';
import { useController, useDisplayUnit, usePreference } from '../common/runtime';

export const NO_WEIGHT_TEXT = 'None';

/** A stored `load`, shown and changed in the display `unit`. */
export function createWeightControl(load: Load, unit: WeightUnit, onChangeLoad: (load: Load) => void) {
  const weight = getDisplayWeight(load, unit);
  return {
    load,
    onChangeLoad,
    unit,
    weight,
    text: weight === null ? NO_WEIGHT_TEXT : String(weight),
    description: weight === null ? 'No weight' : `${weight} ${unit}`,
  };
}

export type WeightControl = ReturnType<typeof createWeightControl>;

export function useNextWeightControl(exerciseId: ExerciseId): WeightControl {
  const controller = useController();
  const preference = usePreference(exerciseId);
  return createWeightControl(
    { weight: preference.lastWeight, unit: preference.unit },
    useDisplayUnit(),
    ({ weight, unit }) => controller.updatePreference(exerciseId, { lastWeight: weight, unit }),
  );
}

export function createWeightStepper(
  { weight, unit, onChangeLoad }: WeightControl,
  stepSize: number,
): StepperControl {
  return {
    name: 'weight',
    canDecrease: weight !== null,
    canIncrease: (weight ?? 0) < MAX_WEIGHT,
    onStep: (direction) => onChangeLoad({ weight: stepWeight(weight, direction * stepSize), unit }),
  };
}
