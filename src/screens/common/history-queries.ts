import { useQuery } from '@tanstack/react-query';
import type { Dayjs } from 'dayjs';
import { useIsFocused } from 'expo-router';

import { LOCAL_DATE_FORMAT } from '../../domain/local-time';
import { findRecordSetIds } from '../../domain/records';
import type { WorkoutSet } from '../../domain/schemas';
import { getExerciseIds } from '../../domain/workout-queries';
import type { HistoryStore } from '../../storage/history-store';
import { useRuntime } from './runtime';

type ReadHistory<Result> = (history: HistoryStore) => Promise<Result>;

/** Each commit invalidates every query, and one on a covered screen runs again only when that screen is shown. */
export function useHistoryQueryState<Result>(queryKey: unknown[], read: ReadHistory<Result>) {
  const { history } = useRuntime();
  return useQuery({ queryKey, queryFn: () => read(history), subscribed: useIsFocused() });
}

/** Reads from History. The result is undefined until the first read ends. */
export function useHistoryQuery<Result>(queryKey: unknown[], read: ReadHistory<Result>) {
  return useHistoryQueryState(queryKey, read).data;
}

export function useLastPerformances() {
  return useHistoryQuery(['last-performances'], (history) => history.getLastPerformances());
}

/** Last time's set at `setIndex`, or its final set if that workout had fewer. */
export function getMatchingSet(lastTimeSets: WorkoutSet[] | undefined, setIndex: number) {
  return lastTimeSets?.[setIndex] ?? lastTimeSets?.at(-1);
}

export function useDayTotals(firstDay: Dayjs, dayCount: number) {
  const firstDate = firstDay.format(LOCAL_DATE_FORMAT);
  const lastDate = firstDay.add(dayCount - 1, 'day').format(LOCAL_DATE_FORMAT);
  return useHistoryQuery(['day-totals', firstDate, lastDate], (history) =>
    history.listDayTotals(firstDate, lastDate),
  );
}

/** Ids of the `sets` that beat a record, in the workout that started at `startedAt`. */
export function useRecordSetIds(sets: WorkoutSet[], startedAt: string): Set<string> {
  const exerciseIds = getExerciseIds(sets);
  const earlierRecords = useHistoryQuery(['records-before', startedAt, exerciseIds], (history) =>
    history.getRecordsBefore(exerciseIds, startedAt),
  );
  return findRecordSetIds(sets, earlierRecords ?? {});
}
