import type { StateSequence } from './state-sequence';

const UNUSABLE_DATABASE: StateSequence = {
  launchOptions: { pendingTaskIds: ['damage-history'], isStoragePaused: true, hasIoErrors: true },
  states: [
    { name: 'loading', expectedText: 'Loading' },
    {
      name: 'database-unreadable',
      enter: (app) => app.setSwitch('Storage paused', false),
      expectedText: 'Data didn’t open',
    },
    {
      name: 'database-damaged',
      async enter(app) {
        await app.setSwitch('I/O errors', false);
        await app.pressButtons('Try again');
      },
      expectedText: 'Data is damaged',
    },
    {
      name: 'confirm-start-fresh',
      enter: (app) => app.pressButtons('Start fresh'),
      expectedText: 'Start fresh?',
    },
    {
      name: 'database-newer',
      enter: (app) => app.pressControls('Newer database'),
      expectedText: 'Update the app',
    },
  ],
};

const FAILED_SCREENS: StateSequence = {
  launchOptions: { path: '/unknown-route' },
  // React logs each error that an error boundary catches.
  expectedErrorText: 'Simulated disk I/O error',
  states: [
    { name: 'unknown-route', expectedText: 'Nothing here' },
    {
      name: 'unknown-workout',
      enter: (app) => app.loadPath('/history/unknown-id'),
      expectedText: 'Workout not found',
    },
    {
      name: 'render-error',
      async enter(app) {
        await app.pressButtons('Go to Home');
        await app.getText(/first workout/i).waitFor();
        const historyButton = await app.revealButton('History');
        await app.setSwitch('I/O errors', true);
        await historyButton.click();
      },
      expectedText: 'This screen failed',
    },
  ],
};

export const ERROR_SEQUENCES = [UNUSABLE_DATABASE, FAILED_SCREENS];
