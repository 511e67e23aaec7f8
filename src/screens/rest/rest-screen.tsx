import { useIsFocused } from 'expo-router';

import { DoublePressGuard } from '../../components/double-press-guard';
import { useAnnouncement } from '../../components/hooks/use-announcement';
import { useTheme } from '../../components/theme';
import type { Workout, WorkoutSet } from '../../domain/schemas';
import { ResumeRedirect } from '../root/entry-redirects';
import { useWorkoutState } from '../shared/runtime';
import { useRetainedValue } from '../shared/use-retained-value';
import { PhoneRest } from './phone-rest';
import { useRest } from './use-rest';
import { WatchRest } from './watch-rest';
import { WatchRestOver } from './watch-rest-over';

function Rest({ workout, set }: { workout: Workout; set: WorkoutSet }) {
  const { isWatch } = useTheme();
  const model = useRest(workout, set);
  const WatchView = model.isOver ? WatchRestOver : WatchRest;
  useAnnouncement(useIsFocused() && model.isOver ? 'Rest over' : null);
  return (
    <>
      {isWatch ? <WatchView {...model} /> : <PhoneRest {...model} />}
      {model.isOver && <DoublePressGuard />}
    </>
  );
}

export function RestScreen() {
  const workout = useRetainedValue(
    useWorkoutState(({ activeWorkout }) => (activeWorkout?.restEndsAt ? activeWorkout : null)),
  );
  const set = workout?.sets.at(-1);
  return workout && set ? <Rest workout={workout} set={set} /> : <ResumeRedirect />;
}
