import { Quantity } from '../../components/numeral';
import { StepperCard, type StepperCardProps } from '../../components/phone/stepper-card';
import type { StepperControl } from '../../components/stepper';
import { MAX_REPS } from '../../domain/limits';
import type { WorkoutSet } from '../../domain/schemas';
import type { WorkoutEdit } from '../../domain/workout-edits';
import { pluralizeNoun } from '../common/format';

interface RepsEditor {
  set: WorkoutSet;
  onEdit: (edit: WorkoutEdit) => void;
}

export function createRepsStepper({ set, onEdit }: RepsEditor): StepperControl {
  return {
    name: 'reps',
    canDecrease: set.reps > 0,
    canIncrease: set.reps < MAX_REPS,
    onStep: (direction) => onEdit({ type: 'changeReps', setId: set.id, reps: set.reps + direction }),
  };
}

export function RepsCard({
  set,
  onEdit,
  ...cardProps
}: RepsEditor & Pick<StepperCardProps, 'title' | 'isCompact' | 'badge'>) {
  return (
    <StepperCard
      {...cardProps}
      stepper={createRepsStepper({ set, onEdit })}
      renderValue={(bounds) => (
        <Quantity {...bounds} unit={pluralizeNoun('rep', set.reps)}>
          {String(set.reps)}
        </Quantity>
      )}
    />
  );
}
