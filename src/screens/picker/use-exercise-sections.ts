import { BODY_AREAS, type Exercise, EXERCISES, getExercise } from '../../domain/exercises';
import { getLocalStartTime } from '../../domain/local-time';
import { getBodyAreaName, getExerciseIds, getExerciseSets } from '../../domain/workout-queries';
import { useServices } from '../../services/services-context';
import { formatDate, formatTopSet } from '../common/format';
import { useLastPerformances } from '../common/history-queries';
import { useDisplayUnit, useEndedSets } from '../common/runtime';
import { useToday } from '../common/use-today';

const MAX_RECENT_COUNT = 3;
const RECENT_DAY_NAMES = ['today', 'yesterday'];

export interface ExerciseRowModel {
  exercise: Exercise;
  lastTime?: { topSet: string; date: string };
}

/** Recent exercises, then the catalogue by body area. Undefined while loading. */
export function useExerciseSections() {
  const unit = useDisplayUnit();
  const utcOffsetMinutes = useServices().clock.getUtcOffsetMinutes();
  const today = useToday();
  const currentSets = useEndedSets();
  const performances = useLastPerformances();
  if (!performances) return undefined;

  function createRow(exercise: Exercise): ExerciseRowModel {
    const sets = getExerciseSets(currentSets, exercise.id).filter((set) => set.reps > 0);
    const startedAt = sets.at(-1)?.startedAt;
    const performance = startedAt ? { sets, startedAt, utcOffsetMinutes } : performances?.[exercise.id];
    if (!performance) return { exercise };
    const day = getLocalStartTime(performance).startOf('day');
    const date = RECENT_DAY_NAMES[today.diff(day, 'day')] ?? formatDate(day, today, 'D MMM');
    return { exercise, lastTime: { topSet: formatTopSet(performance.sets, unit), date } };
  }

  const savedSetsNewestFirst = Object.values(performances)
    .sort((first, second) => second.startedAt.localeCompare(first.startedAt))
    .flatMap((performance) => performance.sets);
  const recentIds = getExerciseIds([...currentSets].reverse().concat(savedSetsNewestFirst)).slice(
    0,
    MAX_RECENT_COUNT,
  );

  return [
    { title: 'Recent', rows: recentIds.map(getExercise).map(createRow) },
    ...BODY_AREAS.map((bodyArea) => ({
      title: getBodyAreaName(bodyArea),
      rows: EXERCISES.filter((exercise) => exercise.bodyArea === bodyArea).map(createRow),
    })),
  ].filter((section) => section.rows.length > 0);
}
