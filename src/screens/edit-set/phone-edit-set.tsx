import { useEffect } from 'react';

import { ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';
import { PhoneScreen } from '../../components/phone/phone-screen';
import { Section } from '../../components/section';
import { ExerciseHeader } from '../common/exercise-header';
import { goBack } from '../common/navigation';
import { useWeightField } from '../weight/use-weight-field';
import { WeightCard } from '../weight/weight-card';
import { RepsCard } from './reps-card';
import type { EditSetModel } from './use-edit-set';

export function PhoneEditSet({ set, exercise, setNumber, ...model }: EditSetModel) {
  const weightField = useWeightField(model.weight);

  useEffect(() => {
    if (model.isDeleted) goBack();
  }, [model.isDeleted]);

  return (
    <PhoneScreen
      title={exercise.name}
      header={<ExerciseHeader exerciseId={exercise.id} subtitle={`Edit set ${setNumber}`} />}
      onBack={goBack}
      mainAction={{
        label: 'Done',
        onPress: model.onDone,
        isDisabled: weightField.errorMessage !== undefined,
      }}
    >
      {set.hasSampleGap && (
        <Notice
          icon="warning"
          message="The sensor paused during this set. Check the reps, then press Done."
        />
      )}
      <RepsCard title="Reps" set={set} onEdit={model.onEdit} />
      <WeightCard title="Weight" field={weightField} />
      <Section>
        <ListRow icon="delete" title="Delete set" isDestructive onPress={model.onDelete} />
      </Section>
    </PhoneScreen>
  );
}
