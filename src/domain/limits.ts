export const MAX_REPS = 200;
export const MAX_WEIGHT = 999.5;
export const WEIGHT_RESOLUTION = 0.5;
export const MIN_REST_SECONDS = 15;
export const MAX_REST_SECONDS = 300;
export const REST_STEP_SECONDS = 15;
export const MAX_NOTE_LENGTH = 100;
export const MAX_UTC_OFFSET_MINUTES = 18 * 60;
