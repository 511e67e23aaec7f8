import { screen } from '@testing-library/react-native';

import { createWorkout } from '../builders';
import { createPickedFile } from '../fakes/fake-file-sharing';
import { createBackupText } from '../transfer/transfer-fixture';
import { createAppFixture, PHONE, WATCH } from './app-fixture';
import { getHeading, listButtonLabels, pressButtons, queryButton, runAction } from './interactions';

const initialUrl = '/settings';
const LOCAL_WORKOUT = createWorkout();
const OTHER_WORKOUT = createWorkout({ id: 'other', startedAt: '2027-01-04T17:00:00.000Z', sets: [{}, {}] });

function createSettingsFixture() {
  return createAppFixture(PHONE, { initialUrl, savedWorkouts: [LOCAL_WORKOUT] });
}

it('offers no export or restore on a watch', async () => {
  await createAppFixture(WATCH, { initialUrl });

  expect(listButtonLabels(/./)).toEqual(['Weight unit, kg', 'Sensitivity, Normal']);
});

describe.each([
  {
    buttonName: 'Export CSV',
    fileName: /2027-01-08\.csv$/,
    content: 'Bench Press',
    failure: 'Export failed',
  },
  {
    buttonName: 'Back up',
    fileName: /2027-01-08\.json$/,
    content: '"bench-press"',
    failure: 'Backup failed',
  },
])('$buttonName', ({ buttonName, fileName, content, failure }) => {
  it('shares one file with the saved sets, and returns to Settings', async () => {
    const app = await createSettingsFixture();

    await pressButtons(buttonName);

    expect(app.fileSharing.sharedFiles).toMatchObject([
      { name: expect.stringMatching(fileName), text: expect.stringContaining(content) },
    ]);
    expect(getHeading('Settings')).toBeVisible();
  });

  it('reports a file that cannot be written', async () => {
    const app = await createSettingsFixture();
    jest.spyOn(app.fileSharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButtons(buttonName);

    expect(getHeading(failure)).toBeVisible();
  });
});

describe('an export', () => {
  it('covers Settings with a progress bar that Back does not dismiss', async () => {
    const app = await createSettingsFixture();
    jest.spyOn(app.fileSharing, 'shareFile').mockReturnValue(new Promise(jest.fn()));
    await pressButtons('Export CSV');

    await runAction(app.systemNavigation.pressBack);

    expect(screen.getByRole('progressbar', { name: 'Exporting CSV' })).toBeVisible();
    expect(queryButton('Export CSV')).toBeNull();
  });

  it('reports an invalid stored row that it left out', async () => {
    const app = await createAppFixture(PHONE, { initialUrl, savedWorkouts: [OTHER_WORKOUT] });
    app.databases.runSql('history', 'UPDATE sets SET reps = -1 WHERE id = ?', [OTHER_WORKOUT.sets[0].id]);

    await pressButtons('Back up');

    expect(screen.getByText(/leaves out 1 damaged item/)).toBeVisible();
  });
});

describe('Restore a backup', () => {
  /** On the confirmation of a backup in pounds, which has one new workout and one that is already stored. */
  async function createConfirmationFixture() {
    const backupText = await createBackupText([LOCAL_WORKOUT, OTHER_WORKOUT]);
    const app = await createSettingsFixture();
    app.fileSharing.setPickedFile(createPickedFile(backupText));
    await pressButtons('Restore a backup');
    return app;
  }

  it('shows what it will add before it writes', async () => {
    const app = await createConfirmationFixture();

    expect(screen.getByText(/^Adds 1 workout with 2 sets\. Skips 1 workout/)).toBeVisible();
    expect(await app.readSavedWorkouts()).toEqual([LOCAL_WORKOUT]);
  });

  it('adds the new workout to History', async () => {
    await createConfirmationFixture();

    await pressButtons('Restore', 'OK', 'Back', 'History');

    expect(listButtonLabels(/^(Wed 6|Mon 4) Jan/)).toHaveLength(2);
  });

  it('applies the settings of the backup', async () => {
    await createConfirmationFixture();

    await pressButtons('Restore', 'OK');

    expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
  });

  it('changes nothing when the system Back action closes the confirmation', async () => {
    const app = await createConfirmationFixture();

    await runAction(app.systemNavigation.pressBack);

    expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
    expect(await app.readSavedWorkouts()).toEqual([LOCAL_WORKOUT]);
  });

  it('reports a full disk', async () => {
    const app = await createConfirmationFixture();
    app.databases.simulateDiskFull();

    await pressButtons('Restore');

    expect(getHeading('Storage full')).toBeVisible();
  });

  it('returns to Settings when the file picker is cancelled', async () => {
    await createSettingsFixture();

    await pressButtons('Restore a backup');

    expect(getHeading('Settings')).toBeVisible();
  });

  it('names the cause when the file is truncated', async () => {
    const backupText = await createBackupText([OTHER_WORKOUT]);
    const app = await createSettingsFixture();
    app.fileSharing.setPickedFile(createPickedFile(backupText.slice(0, -20)));

    await pressButtons('Restore a backup');

    expect(screen.getByText(/cut short/)).toBeVisible();
  });
});
