import { readFileSync } from 'node:fs';

import { BackupError } from '../../src/transfer/backup-error';
import { prepareRestore } from '../../src/transfer/backup-restore';
import { createWorkout } from '../builders';
import { createPickedFile } from '../fakes/fake-file-sharing';
import { createBackupText, createDailyWorkouts, createTransferFixture } from './transfer-fixture';

/** Synthetic. Lifters keep files of this version, so the fixture never changes. */
const VERSION_1_TEXT = readFileSync(require.resolve('../fixtures/backup-v1.json'), 'utf8');

const VERSION_1_DATA = {
  settings: { unit: 'lb', haptics: false, sound: true, sensitivity: 'high' },
  preferences: {
    squat: { exerciseId: 'squat', restSeconds: 180, lastWeight: 102.5, unit: 'kg', countMode: 'auto' },
    'bicep-curl': {
      exerciseId: 'bicep-curl',
      restSeconds: 45,
      lastWeight: null,
      unit: 'lb',
      countMode: 'tap',
    },
  },
  workouts: [
    createWorkout({
      id: 'workout-1',
      startedAt: '2027-01-06T17:00:00.000Z',
      utcOffsetMinutes: 60,
      note: 'Café gym; "belt" on\nfelt strong 💪',
      sets: [
        {
          id: 'set-1',
          exerciseId: 'squat',
          reps: 5,
          weight: 102.5,
          lastRepAt: '2027-01-06T17:00:24.180Z',
          restSeconds: 180,
          edited: true,
        },
        {
          id: 'set-2',
          exerciseId: 'leg-press',
          order: 2,
          reps: 12,
          weight: 315,
          unit: 'lb',
          lastRepAt: '2027-01-06T17:02:28.500Z',
          countMode: 'tap',
        },
      ],
    }),
    createWorkout({
      id: 'workout-2',
      startedAt: '2027-01-09T01:36:08.000Z',
      utcOffsetMinutes: -480,
      sets: [
        {
          id: 'set-3',
          exerciseId: 'bicep-curl',
          reps: 0,
          weight: null,
          unit: 'lb',
          restSeconds: 45,
          hasSampleGap: true,
        },
      ],
    }),
  ],
};

function reverseKeys(_: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

async function getErrorMessage(text: string, fileOverrides = {}) {
  const { request } = await createTransferFixture();
  const file = createPickedFile(text, fileOverrides);
  const error = await prepareRestore({ ...request, file }).catch((rejection) => rejection);
  expect(error).toBeInstanceOf(BackupError);
  return error.userMessage;
}

describe('a version 1 file', () => {
  it.each([
    ['as written', VERSION_1_TEXT],
    ['with a byte-order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['with CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['indented, with its keys reordered', JSON.stringify(JSON.parse(VERSION_1_TEXT), reverseKeys, '\t')],
    ['without trailing zeros in its times', VERSION_1_TEXT.replaceAll(/\.?0+Z/g, 'Z')],
    ['with a time in another zone', VERSION_1_TEXT.replaceAll('17:00:00.000Z', '22:30:00+05:30')],
  ])('is restored whole %s', async (_, text) => {
    const { restoreBackup, readData } = await createTransferFixture();

    await restoreBackup(text);

    expect(await readData()).toEqual(VERSION_1_DATA);
  });
});

describe('an unusable file', () => {
  it.each(['', '\uFEFF \r\n'])('is called empty when its text is %j', async (text) => {
    expect(await getErrorMessage(text)).toContain('This file is empty.');
  });

  it('is called cut short wherever it was truncated', async () => {
    const { planRestore } = await createTransferFixture();

    for (let length = 1; length < VERSION_1_TEXT.trimEnd().length; length += 1) {
      await expect(planRestore(VERSION_1_TEXT.slice(0, length))).rejects.toMatchObject({
        userMessage: 'This backup is cut short or damaged. Copy or download it again.',
      });
    }
  });

  it.each(['{"version":1,"workouts":[]}', '[]', 'null', '%PDF-1.7', '{\\rtf1'])(
    'is called foreign when its text is %j',
    async (text) => {
      expect(await getErrorMessage(text)).toContain('This file isn’t a backup from this app.');
    },
  );

  it('points to the right file when it is the CSV export', async () => {
    const { shareCsv } = await createTransferFixture([createWorkout()]);

    expect(await getErrorMessage((await shareCsv()).text)).toBe(
      'This file isn’t a backup from this app. Choose a .json file whose name starts with “workout-backup”.',
    );
  });

  it('asks for an update when its version is newer, whatever its layout', async () => {
    expect(await getErrorMessage('{"format":"watch-workout-counter-backup","version":2}')).toBe(
      'This backup is from a newer version of the app. Update the app and try again.',
    );
  });

  it('is refused unread when it is over the size limit', async () => {
    const readText = jest.fn();

    const message = await getErrorMessage('', { sizeBytes: 100_000_001, readText });

    expect(message).toBe('This file is too large. A backup can be up to 100 MB.');
    expect(readText).not.toHaveBeenCalled();
  });

  it('gets a message when it cannot be read', async () => {
    const readText = () => Promise.reject(new Error('Permission denied'));

    expect(await getErrorMessage('', { readText })).toContain('This file couldn’t be opened.');
  });
});

describe('an invalid value', () => {
  it.each([
    ['"version":1', '"version":"1"', 'it has no valid version number'],
    ['"workouts":', '"sessions":', 'it has no valid list of workouts'],
    ['"settings":', '"options":', 'its settings section is missing or unreadable'],
    ['"high"', '"extreme"', 'its settings section has no valid sensitivity'],
    ['"restSeconds":45', '"restSeconds":5', 'exercise setting 2 has no valid rest time'],
    ['"2027-01-09T01:36:08.000Z"', '"2027-02-30T01:36:08.000Z"', 'workout 2 has no valid start time'],
    ['01:36:08.000Z', '01:36:08', 'workout 2 has no valid start time'],
    ['"note":null', '"note":7', 'workout 2 (8 Jan 2027) has no valid note'],
    ['"saved"', '"active"', 'workout 1 (6 Jan 2027) has no valid status'],
    ['"2027-01-06T17:02:30.000Z"', 'null', 'set 2 of workout 1 (6 Jan 2027) has no valid end time'],
    [',12,315,', ',201,315,', 'set 2 of workout 1 (6 Jan 2027) has no valid rep count'],
    [',12,315,', ',12,315.2,', 'set 2 of workout 1 (6 Jan 2027) has no valid weight'],
    [',12,315,', ',12,', 'set 2 of workout 1 (6 Jan 2027) is missing or unreadable'],
    ['"leg-press"', '"calf-raise"', 'set 2 of workout 1 (6 Jan 2027) has no valid exercise'],
    ['"set-2"', '"set-1"', 'set 2 of workout 1 (6 Jan 2027) is listed twice'],
    ['"workout-2"', '"workout-1"', 'workout 2 (8 Jan 2027) is listed twice'],
  ])('is named when %s becomes %s', async (validText, invalidText, expectedCause) => {
    const message = await getErrorMessage(VERSION_1_TEXT.replace(validText, invalidText));

    expect(message).toBe(`This backup is damaged: ${expectedCause}.`);
  });

  it.each([
    ['""', 'has no valid ID'],
    ['"workout-1"', 'is listed twice'],
  ])('is found in a later batch when the id there is %s', async (idText, expectedProblem) => {
    const text = await createBackupText(createDailyWorkouts(150));

    const message = await getErrorMessage(text.replace('"workout-150"', idText));

    expect(message).toContain(`workout 150 (30 May 2026) ${expectedProblem}`);
  });
});
