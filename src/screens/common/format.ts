import dayjs, { type Dayjs } from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';

import type { SetResult } from '../../domain/records';
import type { WeightUnit, WorkoutSet } from '../../domain/schemas';
import { convertWeight, getDisplayWeight, getWeightKg, type Load } from '../../domain/weights';
import { getTotalReps, getVolumeKg } from '../../domain/workout-queries';

dayjs.extend(durationPlugin);

export const NO_BREAK_SPACE = '\u00A0';

type OptionalText = string | false | undefined;

export function joinDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessible name, with commas so that screen readers pause. */
export function joinLabel(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** "5,240" */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "840", "5.2k", "52k", "1.2M" */
export function formatCompactNumber(value: number): string {
  if (value < 1000) return String(value);
  const [scaledValue, suffix] = value < 999_500 ? [value / 1e3, 'k'] : [value / 1e6, 'M'];
  return `${Number(scaledValue.toFixed(scaledValue < 10 ? 1 : 0))}${suffix}`;
}

export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 set", "14 sets" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(noun, count)}`;
}

/** "1:30", "1:02:05" */
export function formatTimer(totalSeconds: number): string {
  const duration = dayjs.duration(Math.max(0, totalSeconds), 'seconds');
  const hours = Math.floor(duration.asHours());
  return hours > 0 ? `${hours}:${duration.format('mm:ss')}` : duration.format('m:ss');
}

/** Rounds to whole minutes; anything longer than zero is at least one. */
export function getWholeMinutes(durationMs: number): number {
  return durationMs === 0 ? 0 : Math.max(1, Math.round(dayjs.duration(durationMs).asMinutes()));
}

/** "52 min", "1 h 1 min" */
export function formatDuration(durationMs: number): string {
  const minutes = getWholeMinutes(durationMs);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Appends the year to `template` for a date outside the year of `today`. */
export function formatDate(date: Dayjs, today: Dayjs, template = 'ddd D MMM'): string {
  return date.format(date.year() === today.year() ? template : `${template} YYYY`);
}

/** The volume of `sets` in `unit`, or their total reps if none has a weight. */
export function getWorkTotal(sets: WorkoutSet[], unit: WeightUnit) {
  const volume = Math.round(convertWeight(getVolumeKg(sets), 'kg', unit));
  if (volume > 0) return { value: volume, label: `${unit} lifted`, shortLabel: unit };
  const label = pluralizeNoun('rep', getTotalReps(sets));
  return { value: getTotalReps(sets), label, shortLabel: label };
}

/** "62.5 kg", or undefined for no weight. */
export function formatLoad(load: Load, unit: WeightUnit): string | undefined {
  return load.weight === null ? undefined : `${getDisplayWeight(load, unit)} ${unit}`;
}

/** "62.5 kg × 8", or "8 reps" for no weight. */
export function formatSet(set: SetResult, unit: WeightUnit): string {
  return set.weight === null ? formatCount(set.reps, 'rep') : `${formatLoad(set, unit)} × ${set.reps}`;
}

/** The heaviest of one or more `sets`; more reps break a tie. */
export function formatTopSet(sets: SetResult[], unit: WeightUnit): string {
  const topSet = sets.reduce((top, set) =>
    (getWeightKg(set) - getWeightKg(top) || set.reps - top.reps) > 0 ? set : top,
  );
  return formatSet(topSet, unit);
}

/** "60 kg × 10 · 62.5 kg × 9, 8". A line never breaks between a weight and its first set. */
export function formatSets(sets: SetResult[], unit: WeightUnit): string {
  const groups: { load: string | undefined; reps: number[] }[] = [];
  for (const set of sets) {
    const load = formatLoad(set, unit);
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.load === load) lastGroup.reps.push(set.reps);
    else groups.push({ load, reps: [set.reps] });
  }
  return joinDetails(
    ...groups.map(({ load, reps }) =>
      load
        ? `${load} × `.replaceAll(' ', NO_BREAK_SPACE) + reps.join(', ')
        : `${reps.join(', ')} ${pluralizeNoun('rep', Math.max(...reps))}`,
    ),
  );
}
