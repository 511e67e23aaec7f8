import { useState } from 'react';

import { Notice } from '../../components/notice';
import type { Workout } from '../../domain/schemas';
import { type SaveResult, STORAGE_FULL_MESSAGE } from '../../workout/workout-controller';
import { ResumeRedirect } from '../root/entry-redirects';
import { openRemovalConfirmation, getResumeHref, resetStack } from '../common/navigation';
import { useController, useWorkoutState } from '../common/runtime';
import { useRetainedValue } from '../common/use-retained-value';
import { WorkoutView } from './workout-view';

function getSaveNotice(saveResult: SaveResult) {
  if (saveResult === 'write-failed') return <Notice icon="storage" message={STORAGE_FULL_MESSAGE} />;
  if (saveResult === 'no-sets') return <Notice icon="warning" message="Add at least one set" />;
  return undefined;
}

export function SummaryScreen() {
  const controller = useController();
  const workout = useRetainedValue(useWorkoutState((state) => state.activeWorkout));
  // The notice of a refused Save lasts until the workout changes.
  const [lastSave, setLastSave] = useState<{ result: SaveResult; workout: Workout | null }>();
  if (!workout) return <ResumeRedirect />;

  async function saveWorkout() {
    const result = await controller.saveWorkout();
    setLastSave({ result, workout: controller.store.getState().activeWorkout });
    if (result === 'saved') resetStack('/');
  }

  return (
    <WorkoutView
      workout={workout}
      actionNotice={lastSave?.workout === workout ? getSaveNotice(lastSave.result) : undefined}
      mainAction={{ label: 'Save', onPress: saveWorkout }}
      otherActions={[
        { label: 'Continue workout', icon: 'play', onPress: () => resetStack(getResumeHref(workout)) },
        {
          label: 'Discard',
          icon: 'delete',
          tone: 'destructive',
          onPress: () => openRemovalConfirmation(workout.id),
        },
      ]}
    />
  );
}
