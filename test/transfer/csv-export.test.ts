import * as fc from 'fast-check';
import { parse } from 'papaparse';

import type { Workout } from '../../src/domain/schemas';
import { getDisplayWeight } from '../../src/domain/weights';
import { createWorkout } from '../builders';
import { createDailyWorkouts, createTransferFixture } from './transfer-fixture';

const HEADER_LINE =
  '\uFEFFWorkout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;RPE;' +
  'Distance (meters);Seconds;Notes;Workout Notes\r\n';

function parseRows(text: string) {
  return parse<Record<string, string>>(text, { delimiter: ';', header: true, skipEmptyLines: true }).data;
}

async function exportRows(workouts: Workout[]) {
  const { shareCsv } = await createTransferFixture(workouts);
  return parseRows((await shareCsv()).text);
}

async function exportColumn(workouts: Workout[], column: string) {
  return (await exportRows(workouts)).map((row) => row[column]);
}

describe('file', () => {
  it('has a byte-order mark, the header and one row for each set', async () => {
    const { shareCsv } = await createTransferFixture([
      createWorkout({
        startedAt: '2027-01-08T17:36:08.000Z',
        note: 'Felt good',
        sets: [{ weight: 62.5 }, { reps: 0 }],
      }),
    ]);

    const { text } = await shareCsv();

    expect(text).toBe(
      HEADER_LINE +
        '"1";"2027-01-08 17:36:08";"Chest";"2700";"Bench Press (Barbell)";"1";"62.5";"8";;;;;"Felt good"\r\n' +
        '"1";"2027-01-08 17:36:08";"Chest";"2700";"Bench Press (Barbell)";"2";"60";"0";;;;;"Felt good"\r\n',
    );
  });

  it.each([
    ['an empty history', []],
    ['a workout without valid sets', [createWorkout({ sets: [] })]],
  ])('has only the header for %s', async (_, workouts) => {
    const { shareCsv } = await createTransferFixture(workouts);

    expect((await shareCsv()).text).toBe(HEADER_LINE);
  });

  it('is named after the local date', async () => {
    const { clock, fileSharing, shareCsv } = await createTransferFixture();
    clock.setNowMs(Date.parse('2027-01-08T23:30:00.000Z'));
    clock.setUtcOffsetMinutes(60);

    await shareCsv();

    expect(fileSharing.sharedFiles).toMatchObject([
      { name: 'workouts-2027-01-09.csv', mimeType: 'text/csv' },
    ]);
  });

  it('leaves out and reports an invalid stored set', async () => {
    const { databases, shareCsv } = await createTransferFixture([
      createWorkout({ sets: [{ reps: 5 }, { reps: 6 }] }),
    ]);
    databases.runSql('history', 'UPDATE sets SET reps = -1 WHERE reps = 5');

    const { report, text } = await shareCsv();

    expect(parseRows(text)).toMatchObject([{ Reps: '6' }]);
    expect(report).toEqual({ workoutCount: 1, invalidRowCount: 1 });
  });

  it('reports progress after each page', async () => {
    const { progressFractions, shareCsv } = await createTransferFixture(createDailyWorkouts(250));

    await shareCsv();

    expect(progressFractions).toEqual([0.4, 0.8, 1]);
  });
});

describe('columns', () => {
  it('numbers workouts from the oldest, across pages', async () => {
    const workouts = createDailyWorkouts(250);

    const rows = await exportRows(workouts.toReversed());

    expect(rows.map((row) => [Number(row['Workout #']), row.Date.slice(0, 10)])).toEqual(
      workouts.map((workout, index) => [index + 1, workout.startedAt.slice(0, 10)]),
    );
  });

  it('gives the start time where the workout took place', async () => {
    const workout = createWorkout({ startedAt: '2027-01-08T19:25:00.000Z', utcOffsetMinutes: 330 });

    expect(await exportColumn([workout], 'Date')).toEqual(['2027-01-09 00:55:00']);
  });

  it('groups a superset by exercise and restarts the set order', async () => {
    const [squat, legPress] = [{ exerciseId: 'squat' }, { exerciseId: 'leg-press' }] as const;

    const rows = await exportRows([createWorkout({ sets: [squat, legPress, squat, legPress] })]);

    expect(rows.map((row) => [row['Exercise Name'], row['Set Order']])).toEqual([
      ['Squat (Barbell)', '1'],
      ['Squat (Barbell)', '2'],
      ['Leg Press', '1'],
      ['Leg Press', '2'],
    ]);
  });

  it.each([
    [{ weight: 225, unit: 'lb' }, '102.06'],
    [{ weight: 0, unit: 'kg' }, '0'],
    [{ weight: null, unit: 'kg' }, ''],
  ] as const)('writes the load %j as "%s"', async (load, expectedWeight) => {
    expect(await exportColumn([createWorkout({ sets: [load] })], 'Weight (kg)')).toEqual([expectedWeight]);
  });

  it('keeps enough precision to recover every weight in pounds', async () => {
    const weightsLb = Array.from({ length: 2000 }, (_, index) => index / 2);
    const workout = createWorkout({ sets: weightsLb.map((weight) => ({ weight, unit: 'lb' })) });

    const cells = await exportColumn([workout], 'Weight (kg)');

    expect(cells.map((cell) => getDisplayWeight({ weight: Number(cell), unit: 'kg' }, 'lb'))).toEqual(
      weightsLb,
    );
  });
});

describe('notes', () => {
  it.each(['=1+1', '+5 kg next time', '-2 reps', '@home', '=1+1\nsecond line', '\t=1+1'])(
    'marks %j as text for a spreadsheet',
    async (note) => {
      expect(await exportColumn([createWorkout({ note })], 'Workout Notes')).toEqual([`'${note}`]);
    },
  );

  it('keeps any mix of separators, quotes, line breaks and non-ASCII text in one cell', async () => {
    const unit = fc.constantFrom(';', ',', '"', '\n', '\r', '\t', ' ', '=', 'ü', '重', '💪');
    const notes = fc.sample(fc.string({ unit }), { seed: 1, numRuns: 200 }).map((text) => `a${text}`);
    const workouts = createDailyWorkouts(notes.length).map((workout, index) => ({
      ...workout,
      note: notes[index],
    }));

    expect(await exportColumn(workouts, 'Workout Notes')).toEqual(notes);
  });
});
