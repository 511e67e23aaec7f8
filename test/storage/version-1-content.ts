// What the version 1 fixtures in test/fixtures hold. Never regenerate those files: they stand for the
// databases on lifters' devices.

const SQUAT_SET = {
  id: 'set-1',
  workoutId: 'workout-1',
  exerciseId: 'squat',
  order: 0,
  reps: 5,
  weight: 102.5,
  unit: 'kg',
  startedAt: '2027-01-04T16:30:00.000Z',
  endedAt: '2027-01-04T16:30:25.250Z',
  lastRepAt: '2027-01-04T16:30:21.125Z',
  restSeconds: 180,
  countMode: 'auto',
  edited: true,
  hasSampleGap: false,
};

const LEG_WORKOUT = {
  id: 'workout-1',
  status: 'saved',
  startedAt: '2027-01-04T16:30:00.000Z',
  utcOffsetMinutes: 60,
  endedAt: '2027-01-04T17:15:00.000Z',
  note: 'Schwer, "très" lourd 💪',
  restStartedAt: null,
  restEndsAt: null,
  sets: [
    SQUAT_SET,
    {
      ...SQUAT_SET,
      id: 'set-2',
      exerciseId: 'leg-curl',
      order: 2,
      reps: 0,
      weight: null,
      lastRepAt: null,
      countMode: 'tap',
      edited: false,
    },
  ],
};

export const SAVED_WORKOUTS = [
  LEG_WORKOUT,
  {
    ...LEG_WORKOUT,
    id: 'workout-2',
    startedAt: '2027-01-07T02:00:00.000Z',
    utcOffsetMinutes: -300,
    endedAt: null,
    note: null,
    sets: [
      { ...SQUAT_SET, id: 'set-3', workoutId: 'workout-2', weight: 235, unit: 'lb', hasSampleGap: true },
    ],
  },
];

export const CURRENT_STATE = {
  activeWorkout: {
    ...LEG_WORKOUT,
    id: 'workout-3',
    status: 'active',
    endedAt: null,
    restStartedAt: '2027-01-04T16:30:25.250Z',
    restEndsAt: '2027-01-04T16:33:25.250Z',
    sets: [{ ...SQUAT_SET, id: 'set-4', workoutId: 'workout-3' }],
  },
  preferences: {
    squat: { exerciseId: 'squat', restSeconds: 180, lastWeight: 102.5, unit: 'kg', countMode: 'auto' },
  },
  settings: { unit: 'lb', haptics: false, sound: false, sensitivity: 'low' },
};
