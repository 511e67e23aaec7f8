import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { DoublePressGuard } from '../../components/double-press-guard';
import { useTheme } from '../../components/theme';
import type { Workout, WorkoutSet } from '../../domain/schemas';
import { useServices } from '../../services/services-context';
import { ResumeRedirect } from '../root/entry-redirects';
import { useWorkoutState } from '../common/runtime';
import { useRetainedValue } from '../common/use-retained-value';
import { PhoneRest } from './phone-rest';
import { useRest } from './use-rest';
import { WatchRest } from './watch-rest';
import { WatchRestOver } from './watch-rest-over';

/** Finish also ends the rest. By this time its navigation has taken the focus, which cancels the announcement. */
const ANNOUNCEMENT_DELAY_MS = 300;

function useRestOverAnnouncement(isOver: boolean) {
  const { clock } = useServices();
  const isDue = useIsFocused() && isOver;
  useEffect(() => {
    if (!isDue) return undefined;
    return clock.setTimeout(
      () => AccessibilityInfo.announceForAccessibility('Rest over'),
      ANNOUNCEMENT_DELAY_MS,
    );
  }, [clock, isDue]);
}

function Rest({ workout, set }: { workout: Workout; set: WorkoutSet }) {
  const { isWatch } = useTheme();
  const model = useRest(workout, set);
  const WatchView = model.isOver ? WatchRestOver : WatchRest;
  useRestOverAnnouncement(model.isOver);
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
