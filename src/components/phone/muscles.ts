import type { Slug } from 'react-native-body-highlighter';

import type { ExerciseId } from '../../domain/exercises';

export type Muscle = Slug;

/** A square part of the body picture, which is 200 units wide and 400 high. */
interface BodyCrop {
  side: 'front' | 'back';
  centerY: number;
  size: number;
  visibleParts: Muscle[];
}

const TORSO_PARTS: Muscle[] = [
  'abs',
  'biceps',
  'chest',
  'deltoids',
  'forearm',
  'lower-back',
  'neck',
  'obliques',
  'trapezius',
  'triceps',
  'upper-back',
];
const THIGH_PARTS: Muscle[] = ['adductors', 'gluteal', 'hamstring', 'knees', 'quadriceps'];
const OUTER_PARTS: Muscle[] = ['ankles', 'calves', 'feet', 'hair', 'hands', 'head', 'tibialis'];
export const BODY_PARTS = [...TORSO_PARTS, ...THIGH_PARTS, ...OUTER_PARTS];

const FRONT_TORSO: BodyCrop = { side: 'front', centerY: 116, size: 108, visibleParts: TORSO_PARTS };
const FRONT_ARMS: BodyCrop = { side: 'front', centerY: 128, size: 140, visibleParts: TORSO_PARTS };
const BACK_TORSO: BodyCrop = { side: 'back', centerY: 122, size: 112, visibleParts: TORSO_PARTS };
const FRONT_THIGHS: BodyCrop = { side: 'front', centerY: 228, size: 112, visibleParts: THIGH_PARTS };
const BACK_THIGHS: BodyCrop = { side: 'back', centerY: 226, size: 128, visibleParts: THIGH_PARTS };

interface MuscleUse {
  crop: BodyCrop;
  primary: Muscle[];
  secondary: Muscle[];
}

export const EXERCISE_MUSCLES: Record<ExerciseId, MuscleUse> = {
  'bench-press': { crop: FRONT_TORSO, primary: ['chest'], secondary: ['deltoids', 'triceps'] },
  'chest-press': { crop: FRONT_TORSO, primary: ['chest'], secondary: ['triceps'] },
  'pec-deck-fly': { crop: FRONT_TORSO, primary: ['chest'], secondary: [] },
  'lat-pulldown': { crop: BACK_TORSO, primary: ['upper-back'], secondary: ['biceps'] },
  'seated-row': { crop: BACK_TORSO, primary: ['upper-back'], secondary: ['trapezius', 'biceps'] },
  'linear-row': {
    crop: BACK_TORSO,
    primary: ['upper-back', 'trapezius'],
    secondary: ['lower-back', 'biceps'],
  },
  'overhead-press': { crop: FRONT_TORSO, primary: ['deltoids'], secondary: ['triceps', 'trapezius'] },
  'lateral-raise': { crop: FRONT_TORSO, primary: ['deltoids'], secondary: [] },
  'front-raise': { crop: FRONT_TORSO, primary: ['deltoids'], secondary: ['chest'] },
  'bicep-curl': { crop: FRONT_ARMS, primary: ['biceps'], secondary: ['forearm'] },
  deadlift: { crop: BACK_THIGHS, primary: ['gluteal', 'hamstring'], secondary: ['lower-back', 'trapezius'] },
  squat: { crop: FRONT_THIGHS, primary: ['quadriceps', 'gluteal'], secondary: ['adductors'] },
  'leg-press': { crop: FRONT_THIGHS, primary: ['quadriceps'], secondary: ['gluteal', 'adductors'] },
  'leg-extension': { crop: FRONT_THIGHS, primary: ['quadriceps'], secondary: [] },
  'leg-curl': { crop: BACK_THIGHS, primary: ['hamstring'], secondary: ['calves'] },
  'hip-adduction': { crop: FRONT_THIGHS, primary: ['adductors'], secondary: [] },
};
