import { screen } from '@testing-library/react-native';

import { createDetailFixture, createSetFixture, createSummaryFixture, DISPLAYS, PHONE } from './app-fixture';
import { getButton, listAnnouncements, listButtonLabels, pressButtons } from './interactions';

const STORAGE_FULL_MESSAGE = 'Storage full — workout kept, try again';

describe.each(DISPLAYS)('a full disk on a $shape', (display) => {
  it('keeps the workout on Summary at Save, with the storage-full message', async () => {
    const app = await createSummaryFixture(display);
    app.databases.simulateDiskFull();

    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FULL_MESSAGE);
    expect(getButton('Set 1, 60 kg × 8')).toBeVisible();
  });

  it('is announced', async () => {
    const app = await createSummaryFixture(display);
    app.databases.simulateDiskFull();

    await pressButtons('Save');

    expect(listAnnouncements()).toEqual([STORAGE_FULL_MESSAGE]);
  });

  it('allows Save to succeed once there is space', async () => {
    const app = await createSummaryFixture(display);
    app.databases.simulateDiskFull();
    await pressButtons('Save');
    app.databases.freeDiskSpace();

    await pressButtons('Save', 'History');

    expect(listButtonLabels(/^Fri 8 Jan/)).toHaveLength(1);
  });

  it('is reported on Active Set, which keeps counting', async () => {
    const app = await createSetFixture(display, 'leg-press');
    app.databases.simulateDiskFull();

    await app.tapReps(2);

    expect(screen.getByText(/^Storage full/)).toBeVisible();
    expect(screen.getByLabelText('2 reps')).toBeVisible();
  });

  it('is still reported on Rest when Try again fails', async () => {
    const app = await createSetFixture(display, 'leg-press');
    app.databases.simulateDiskFull();

    await pressButtons('End set', 'Try again');

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FULL_MESSAGE);
  });

  it('is no longer reported when Try again succeeds', async () => {
    const app = await createSetFixture(display, 'leg-press');
    app.databases.simulateDiskFull();
    await pressButtons('End set');
    app.databases.freeDiskSpace();

    await pressButtons('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reverts the edit of a saved set on screen', async () => {
    const app = await createDetailFixture(display);
    app.databases.simulateDiskFull();

    await pressButtons(/^Set 1/, 'Increase reps');

    expect(screen.getByLabelText('8 reps')).toBeVisible();
    expect(app.toast.messages).toEqual([STORAGE_FULL_MESSAGE]);
  });

  it('keeps a workout whose deletion failed', async () => {
    const app = await createDetailFixture(display);
    app.databases.simulateDiskFull();

    await pressButtons('Delete workout', 'Delete', 'Cancel');

    expect(getButton('Set 1, 60 kg × 8')).toBeVisible();
  });
});

it('leaves Edit Set on a phone when a deletion applies but its write fails', async () => {
  const app = await createSummaryFixture(PHONE, { sets: [{}, {}] });
  app.databases.simulateDiskFull();

  await pressButtons(/^Set 1/, 'Delete set');

  expect(app.getPathname()).toBe('/summary');
});
