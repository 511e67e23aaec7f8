import { ValueTile } from '../../components/watch/value-tile';
import type { ExerciseId } from '../../domain/exercises';
import { openNextWeight } from '../common/navigation';
import { useNextWeightControl } from './weight-control';

export function NextWeightTile({
  exerciseId,
  ...size
}: {
  exerciseId: ExerciseId;
  width: number;
  height: number;
}) {
  const { weight, text, unit, description } = useNextWeightControl(exerciseId);
  return (
    <ValueTile
      {...size}
      label={`Weight, ${description}`}
      value={weight === null ? 'No' : text}
      caption={weight === null ? 'weight' : unit}
      onPress={() => openNextWeight(exerciseId)}
    />
  );
}
