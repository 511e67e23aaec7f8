import type { StateSequence } from './state-sequence';

const FIRST_WORKOUT: StateSequence = {
  states: [
    { name: 'first-launch', expectedText: /first workout/i },
    {
      name: 'picker-first-time',
      enter: (app) => app.pressButtons('Start workout'),
      expectedText: 'Bench Press',
    },
    { name: 'summary-empty', enter: (app) => app.pressButtons(/^Finish/), expectedText: 'No sets yet' },
    { name: 'save-blocked', enter: (app) => app.pressButtons('Save'), expectedText: 'Add at least one set' },
    {
      name: 'setup-first-time',
      enter: (app) => app.pressButtons('Continue workout', 'Bench Press'),
      expectedText: 'Start set',
    },
    { name: 'set-started', enter: (app) => app.pressButtons('Start set'), expectedText: '0 reps' },
    {
      name: 'no-movement',
      enter: (app) => app.pressControls('Skip 1 min'),
      expectedText: 'No movement detected',
    },
    { name: 'rest-zero-reps', enter: (app) => app.pressButtons('End set'), expectedText: /No reps/ },
    {
      name: 'summary-zero-reps',
      enter: (app) => app.pressButtons(/^Finish/),
      expectedText: /^Set 1, .*No reps/,
    },
  ],
};

const NEXT_SET: StateSequence = {
  launchOptions: { pendingTaskIds: ['load-history', 'load-active-workout'] },
  states: [
    { name: 'home-resume', expectedText: 'Resume' },
    { name: 'rest-record', enter: (app) => app.pressButtons('Resume'), expectedText: /Record/ },
    { name: 'picker', enter: (app) => app.pressButtons('Change exercise'), expectedText: 'Recent' },
    { name: 'setup', enter: (app) => app.pressButtons('Bench Press'), expectedText: /Last( time)?:/ },
    {
      name: 'auto-set',
      async enter(app) {
        await app.pressButtons('Start set');
        await app.performSet(6);
      },
      expectedText: '6 reps',
    },
    {
      name: 'rest',
      async enter(app) {
        await app.pressButtons('End set');
        await app.pressControls('Skip 15 s', 'Skip 15 s');
      },
      expectedText: 'Skip',
    },
    {
      name: 'rest-over',
      enter: (app) => app.pressControls('Skip 1 min', 'Skip 1 min'),
      expectedText: 'Rest over',
    },
  ],
};

const SET_OPTIONS: StateSequence = {
  launchOptions: { path: '/setup/bench-press', pendingTaskIds: ['load-active-workout'] },
  states: [
    {
      name: 'weight-stepper',
      formFactor: 'watch',
      enter: (app) => app.pressButtons('Weight'),
      expectedText: 'Increase weight',
    },
    {
      name: 'rest-stepper',
      formFactor: 'watch',
      enter: (app) => app.pressButtons('Done', 'Rest'),
      expectedText: 'Increase rest',
    },
    {
      name: 'switch-to-taps',
      formFactor: 'watch',
      enter: (app) => app.pressButtons('Done', 'Start set', 'Change counting mode'),
      expectedText: 'Count by taps?',
    },
    {
      name: 'weight-invalid',
      formFactor: 'phone',
      enter: (app) => app.getLabelled('Weight in kg').fill('62.3'),
      expectedText: /^Use steps of/,
    },
  ],
};

const TAPS_AND_FAULTS: StateSequence = {
  launchOptions: { pendingTaskIds: ['load-history'], areAlertsDenied: true },
  states: [
    {
      name: 'setup-tap',
      enter: (app) => app.pressButtons('Start workout', 'Leg Press'),
      expectedText: 'Start set',
    },
    {
      name: 'tap-set',
      async enter(app) {
        await app.pressButtons('Start set');
        await app.performSet(7);
      },
      expectedText: '7 reps',
    },
    { name: 'alerts-denied', enter: (app) => app.pressButtons('End set'), expectedText: 'Open settings' },
    {
      name: 'sample-gap',
      async enter(app) {
        await app.pressButtons('Open settings', 'Change exercise', 'Bicep Curl', 'Start set');
        await app.performSet(5);
        await app.pressControls('Sample gap');
      },
      expectedText: /check the count/i,
    },
    { name: 'rest-sample-gap', enter: (app) => app.pressButtons('End set'), expectedText: /Check reps/ },
    { name: 'edit-set-sample-gap', enter: (app) => app.pressButtons('Edit set'), expectedText: 'Delete set' },
    {
      name: 'sensor-off',
      async enter(app) {
        await app.setSwitch('Sensor off', true);
        await app.pressButtons('Done', 'Skip', 'Next set');
      },
      expectedText: 'Motion access off — use tap counting',
    },
    {
      name: 'set-storage-full',
      async enter(app) {
        await app.setSwitch('Disk full', true);
        await app.pressButtons('Use taps', 'Add a rep');
      },
      expectedText: /^Storage full/,
    },
  ],
};

const SUMMARY: StateSequence = {
  launchOptions: { pendingTaskIds: ['load-history', 'load-active-workout'] },
  states: [
    { name: 'forgotten-workout', enter: (app) => app.pressControls('Skip 4 h'), expectedText: /^Unfinished/ },
    { name: 'rest-forgotten', enter: (app) => app.pressButtons('Resume'), expectedText: 'Rest over' },
    { name: 'summary', enter: (app) => app.pressButtons(/^Finish/), expectedText: /^Set 3, .*Record/ },
    { name: 'edit-set', enter: (app) => app.pressButtons('Set 1'), expectedText: 'Delete set' },
    {
      name: 'edited-set',
      enter: (app) => app.pressButtons('Decrease reps', 'Done'),
      expectedText: /^Set 1, .*Edited/,
    },
    { name: 'note-empty', enter: (app) => app.pressButtons('Add a note'), expectedText: '0 / 100' },
    {
      name: 'note-entry',
      enter: (app) => app.screen.getByRole('textbox', { name: 'Note' }).fill('Felt strong. Go up next time.'),
      expectedText: '29 / 100',
    },
    {
      name: 'confirm-discard',
      enter: (app) => app.pressButtons('Done', 'Discard'),
      expectedText: 'Discard workout?',
    },
    {
      name: 'save-storage-full',
      async enter(app) {
        await app.setSwitch('Disk full', true);
        await app.pressButtons('Cancel', 'Save');
      },
      expectedText: 'Storage full — workout kept, try again',
    },
    {
      name: 'undo',
      async enter(app) {
        await app.setSwitch('Disk full', false);
        await app.pressButtons('Set 1', 'Delete set');
      },
      expectedText: 'Undo',
    },
  ],
};

const LONGEST_VALUES: StateSequence = {
  launchOptions: { pendingTaskIds: ['load-longest-values'] },
  states: [
    { name: 'longest-home', expectedText: 'Resume' },
    { name: 'longest-rest', enter: (app) => app.pressButtons('Resume'), expectedText: 'Skip' },
    { name: 'longest-edit-set', enter: (app) => app.pressButtons('Edit set'), expectedText: 'Delete set' },
    {
      name: 'longest-rest-over',
      enter: (app) => app.pressButtons('Done', 'Skip'),
      expectedText: 'Rest over',
    },
    { name: 'longest-picker', enter: (app) => app.pressButtons('Change exercise'), expectedText: 'Recent' },
    {
      name: 'longest-setup',
      enter: (app) => app.pressButtons('Overhead Press'),
      expectedText: /Last( time)?:/,
    },
    {
      name: 'longest-set',
      async enter(app) {
        await app.pressButtons('Start set');
        await app.getButton('Add a rep').evaluate((button: HTMLElement) => {
          for (let repCount = 0; repCount < 200; repCount++) button.click();
        });
      },
      expectedText: '200 reps',
    },
    {
      name: 'longest-weight-stepper',
      formFactor: 'watch',
      enter: (app) => app.pressButtons('End set', 'Next weight'),
      expectedText: 'Increase weight',
    },
  ],
};

export const WORKOUT_SEQUENCES = [
  FIRST_WORKOUT,
  NEXT_SET,
  SET_OPTIONS,
  TAPS_AND_FAULTS,
  SUMMARY,
  LONGEST_VALUES,
];
