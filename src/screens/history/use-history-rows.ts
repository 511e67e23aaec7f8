import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Workout } from '../../domain/schemas';
import type { PageCursor } from '../../storage/history-store';
import { useHistoryQuery } from '../common/history-queries';
import { useRuntime } from '../common/runtime';

const PAGE_REQUEST = { limit: 20, order: 'newest-first' } as const;

export interface HistoryRowModel {
  workout: Workout;
  /** The workout in the row above. */
  newerWorkout: Workout | undefined;
  pageCursor: PageCursor | null;
}

/** Saved workouts, newest first and a page at a time. `rows` is undefined while the first page loads. */
export function useHistoryRows() {
  const { history } = useRuntime();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['workout-pages'],
    queryFn: async ({ pageParam: cursor }) => ({
      cursor,
      ...(await history.listWorkouts({ ...PAGE_REQUEST, cursor })),
    }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });

  const rows = data?.pages
    .flatMap((page) => page.workouts.map((workout) => ({ workout, pageCursor: page.cursor })))
    .map((row, index, allRows): HistoryRowModel => ({ ...row, newerWorkout: allRows[index - 1]?.workout }));

  return { rows, loadNextPage: () => void fetchNextPage({ cancelRefetch: false }) };
}

/** Records depend on all earlier workouts, so a page does not wait for them. Its rows share one query. */
export function useHasRecord({ workout, pageCursor }: HistoryRowModel): boolean {
  const recordWorkoutIds = useHistoryQuery(['record-workout-ids', pageCursor], async (history) => {
    const page = await history.listWorkouts({ ...PAGE_REQUEST, cursor: pageCursor });
    return history.findRecordWorkoutIds(page.workouts);
  });
  return recordWorkoutIds?.includes(workout.id) ?? false;
}
