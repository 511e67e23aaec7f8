import type { ReactNode } from 'react';

import { Badge } from '../../components/badge';
import { useCurrentTime } from '../../components/hooks/use-current-time';
import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { getRemainingSeconds, getRestEndsAtMs } from '../../domain/rest';
import type { Workout } from '../../domain/schemas';
import { formatTimer } from '../common/format';
import { useWorkoutState } from '../common/runtime';
import { useHasPassed } from '../common/use-has-passed';

function getRestDeadlineMs(workout: Workout | null): number {
  return getRestEndsAtMs(workout) ?? 0;
}

/** Also true when there is no rest. */
export function useIsRestOver(): boolean {
  return useHasPassed(getRestDeadlineMs);
}

/** The remaining time, or the overtime as "+0:08". */
function useRestTimeText(endsAtMs: number): string {
  const nowMs = useCurrentTime(endsAtMs, 1000);
  const remainingSeconds = getRemainingSeconds(endsAtMs, nowMs);
  return remainingSeconds > 0 ? formatTimer(remainingSeconds) : `+${formatTimer((nowMs - endsAtMs) / 1000)}`;
}

/** Bare text, for use inside a `Text`. */
export function RestTime({ endsAtMs }: { endsAtMs: number }) {
  return useRestTimeText(endsAtMs);
}

export function RestTimeNumeral({
  endsAtMs,
  ...bounds
}: {
  endsAtMs: number;
  size: number;
  maxWidth: number;
}) {
  return (
    <Numeral {...bounds} role="timer">
      {useRestTimeText(endsAtMs)}
    </Numeral>
  );
}

/** A small countdown for the header of another screen, or undefined when no rest is running. */
export function useRestStatus(): ReactNode {
  const { isWatch } = useTheme();
  const endsAtMs = useWorkoutState((state) => getRestDeadlineMs(state.activeWorkout));
  if (useIsRestOver()) return undefined;
  const text = (
    <>
      Rest <RestTime endsAtMs={endsAtMs} />
    </>
  );
  return isWatch ? (
    <Text variant="status" color="rest" isTabular>
      {text}
    </Text>
  ) : (
    <Badge icon="timer" color="rest">
      {text}
    </Badge>
  );
}
