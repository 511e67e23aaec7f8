import type { PreviewDriver } from '../support/preview-driver';
import type { StateSequence } from './state-sequence';

/** With no set running, the complication opens Home. */
async function pressFromHome(app: PreviewDriver, ...labels: string[]) {
  await app.pressControls('Complication');
  await app.pressButtons(...labels);
}

const EMPTY_HISTORY: StateSequence = {
  launchOptions: { path: '/progress/bench-press', pendingTaskIds: ['load-active-workout'] },
  states: [
    { name: 'chart-empty', expectedText: 'No chart yet' },
    {
      name: 'history-empty',
      enter: (app) => pressFromHome(app, 'History'),
      expectedText: 'No workouts yet — start one from Home',
    },
    {
      name: 'progress-empty',
      enter: (app) => pressFromHome(app, 'Progress'),
      expectedText: 'No records yet',
    },
    {
      name: 'history-one-workout',
      enter: (app) => pressFromHome(app, 'Finish workout', 'Save', 'History'),
      expectedText: /2 exercises/,
    },
    {
      name: 'chart-one-point',
      enter: (app) => pressFromHome(app, 'Progress', 'Bench Press'),
      expectedText: /over 1 workout$/,
    },
  ],
};

const SAMPLE_HISTORY: StateSequence = {
  launchOptions: { pendingTaskIds: ['load-history'] },
  states: [
    { name: 'home', expectedText: 'Last workout' },
    { name: 'history', enter: (app) => app.pressButtons('History'), expectedText: /\d exercises/ },
    {
      name: 'workout-detail',
      enter: (app) => app.pressButtons(/\d exercises/),
      expectedText: 'Delete workout',
    },
    {
      name: 'confirm-delete',
      enter: (app) => app.pressButtons('Delete workout'),
      expectedText: 'Delete workout?',
    },
    { name: 'progress', enter: (app) => pressFromHome(app, 'Progress'), expectedText: /^Best:/ },
    { name: 'chart', enter: (app) => app.pressButtons('Bench Press'), expectedText: /^Top weight from/ },
    {
      name: 'chart-volume',
      enter: (app) => (app.isWatch ? app.pressButtons('Chart', 'Chart') : app.getLabelled('Volume').click()),
      expectedText: /^Volume from/,
    },
    { name: 'settings', enter: (app) => pressFromHome(app, 'Settings'), expectedText: 'Haptics' },
  ],
};

const LONGEST_VALUES: StateSequence = {
  launchOptions: { path: '/history', pendingTaskIds: ['load-longest-values'] },
  states: [
    { name: 'longest-history', expectedText: /4 exercises/ },
    {
      name: 'longest-detail',
      enter: (app) => app.pressButtons(/4 exercises/),
      expectedText: 'Delete workout',
    },
    { name: 'longest-note', enter: (app) => app.pressButtons('Note'), expectedText: '100 / 100' },
    { name: 'longest-progress', enter: (app) => pressFromHome(app, 'Progress'), expectedText: /^Best:/ },
    {
      name: 'longest-chart',
      enter: (app) => app.pressButtons('Overhead Press'),
      expectedText: /^Top weight from/,
    },
  ],
};

const LONG_HISTORY: StateSequence = {
  launchOptions: { path: '/progress/bench-press', pendingTaskIds: ['load-long-history'] },
  states: [{ name: 'chart-thousand-points', expectedText: /over 1,000 workouts$/ }],
};

const RESTORE: StateSequence = {
  launchOptions: { path: '/settings' },
  states: [
    {
      name: 'restore-rejected',
      formFactor: 'phone',
      enter: (app) => app.chooseFile(app.getButton('Restore a backup'), 'package.json'),
      expectedText: 'Can’t restore this file',
    },
    {
      name: 'restore-confirm',
      formFactor: 'phone',
      async enter(app) {
        await app.pressButtons('OK');
        await app.chooseFile(app.getButton('Restore a backup'), 'test/fixtures/backup-v1.json');
      },
      expectedText: 'Restore this backup?',
    },
    {
      name: 'restore-progress',
      formFactor: 'phone',
      async enter(app) {
        await app.setSwitch('Storage paused', true);
        await app.pressButtons('Restore');
      },
      expectedText: 'Restoring',
    },
    {
      name: 'restore-done',
      formFactor: 'phone',
      enter: (app) => app.setSwitch('Storage paused', false),
      expectedText: 'Backup restored',
    },
  ],
};

export const HISTORY_SEQUENCES = [SAMPLE_HISTORY, EMPTY_HISTORY, LONGEST_VALUES, LONG_HISTORY, RESTORE];
