export const BODY_AREAS = ['chest', 'back', 'shoulders', 'arms', 'legs'] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const COUNT_MODES = ['auto', 'tap'] as const;
export type CountMode = (typeof COUNT_MODES)[number];

/** The fixed catalogue, in display order. Stored sets refer to these ids, so an id never changes. */
const CATALOGUE = {
  'bench-press': { name: 'Bench Press', bodyArea: 'chest', countMode: 'auto', equipment: 'Barbell' },
  'chest-press': { name: 'Chest Press', bodyArea: 'chest', countMode: 'auto', equipment: 'Machine' },
  'pec-deck-fly': { name: 'Pec Deck Fly', bodyArea: 'chest', countMode: 'auto', equipment: 'Machine' },
  'lat-pulldown': { name: 'Lat Pulldown', bodyArea: 'back', countMode: 'auto', equipment: 'Cable' },
  'seated-row': { name: 'Seated Row', bodyArea: 'back', countMode: 'auto', equipment: 'Cable' },
  'linear-row': { name: 'Linear Row', bodyArea: 'back', countMode: 'auto', equipment: 'Machine' },
  'overhead-press': {
    name: 'Overhead Press',
    bodyArea: 'shoulders',
    countMode: 'auto',
    equipment: 'Barbell',
  },
  'lateral-raise': { name: 'Lateral Raise', bodyArea: 'shoulders', countMode: 'auto', equipment: 'Dumbbell' },
  'front-raise': { name: 'Front Raise', bodyArea: 'shoulders', countMode: 'auto', equipment: 'Dumbbell' },
  'bicep-curl': { name: 'Bicep Curl', bodyArea: 'arms', countMode: 'auto', equipment: 'Dumbbell' },
  deadlift: { name: 'Deadlift', bodyArea: 'legs', countMode: 'auto', equipment: 'Barbell' },
  squat: { name: 'Squat', bodyArea: 'legs', countMode: 'auto', equipment: 'Barbell' },
  'leg-press': { name: 'Leg Press', bodyArea: 'legs', countMode: 'tap', equipment: 'Machine' },
  'leg-extension': { name: 'Leg Extension', bodyArea: 'legs', countMode: 'tap', equipment: 'Machine' },
  'leg-curl': { name: 'Leg Curl', bodyArea: 'legs', countMode: 'tap', equipment: 'Machine' },
  'hip-adduction': { name: 'Hip Adduction', bodyArea: 'legs', countMode: 'tap', equipment: 'Machine' },
} as const;

export type ExerciseId = keyof typeof CATALOGUE;

export interface Exercise {
  id: ExerciseId;
  name: string;
  bodyArea: BodyArea;
  /** `tap` exercises leave the wrist still, so motion detection never starts for them. */
  countMode: CountMode;
  equipment: string;
}

export const EXERCISE_IDS = Object.keys(CATALOGUE) as ExerciseId[];

export function getExercise(id: ExerciseId): Exercise {
  return { id, ...CATALOGUE[id] };
}

export const EXERCISES = EXERCISE_IDS.map(getExercise);
