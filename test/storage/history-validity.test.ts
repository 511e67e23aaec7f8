import * as fc from 'fast-check';

import { WorkoutHeaderSchema, WorkoutSetSchema } from '../../src/domain/schemas';
import { parseSetRows, parseWorkoutRows } from '../../src/storage/history-rows';
import { IS_VALID_SET, IS_VALID_WORKOUT } from '../../src/storage/history-validity';
import { createHistoryFixture } from './storage-fixture';

const BOUNDARY_VALUES = {
  INTEGER: [-1081, -1080, -1, 0, 1, 2, 14, 15, 200, 201, 300, 301, 1080, 1081, 2 ** 53 - 1, 2 ** 53],
  REAL: [-0.5, 0, 0.25, 0.5, 60.5 + 1e-12, 999.5, 1000, Number.MIN_VALUE, Infinity],
  TEXT: [
    ...['', ' ', '\0', 'a\0b', 'kg', 'KG', 'lb', 'auto', 'tap', 'active', 'saved', 'squat', 'squat\0'],
    ...['x'.repeat(100), 'x'.repeat(101), '💪'.repeat(100), '💪'.repeat(101)],
    ...['now', '2027-01-06', '2027-01-06T17:00:00Z', '2027-01-06 17:00:00.000Z', '2027-01-06T17:00:00.000z'],
    ...['2027-02-29T00:00:00.000Z', '2028-02-29T00:00:00.000Z', '2027-01-06T24:00:00.000Z'],
    ...['2027-01-06T23:59:60.000Z', '2027-01-06T17:00:00.000+01:00', '2027-01-06T17:00:00.000Z\0'],
    ...['2027-00-06T00:00:00.000Z', '2027-01-00T00:00:00.000Z', '2027-04-31T00:00:00.000Z'],
    ...['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'],
    ...['-0001-01-01T00:00:00.000Z', '+010000-01-01T00:00:00.000Z'],
  ],
};

const timestampArbitrary = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());
const mutatedTimestampArbitrary = fc
  .tuple(timestampArbitrary, fc.nat(23), fc.constantFrom(...'0123456789-:.TZ '))
  .map(([text, index, character]) => text.slice(0, index) + character + text.slice(index + 1));

const ARBITRARIES = {
  INTEGER: fc.oneof(fc.integer({ min: -1200, max: 1200 }), fc.maxSafeInteger()),
  REAL: fc.oneof(
    fc.nat(4100).map((quarterCount) => quarterCount / 4),
    fc.double({ noNaN: true }),
  ),
  TEXT: fc.oneof(
    timestampArbitrary,
    mutatedTimestampArbitrary,
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  ),
};

describe.each([
  {
    table: 'workouts',
    predicate: IS_VALID_WORKOUT,
    schema: WorkoutHeaderSchema,
    parseRows: parseWorkoutRows,
  },
  { table: 'sets', predicate: IS_VALID_SET, schema: WorkoutSetSchema, parseRows: parseSetRows },
])('the SQL validity predicate of $table', ({ table, predicate, schema, parseRows }) => {
  it.each(Object.keys(schema.entries))('agrees with the valibot schema for any %s', async (column) => {
    const { databases } = await createHistoryFixture();
    const database = await databases.open('history');
    const [validRow] = await database.getAllAsync(`SELECT * FROM ${table}`, []);
    const [{ type, notnull }] = await database.getAllAsync(
      'SELECT * FROM pragma_table_info(?) WHERE name = ?',
      [table, column],
    );
    const examples = [...BOUNDARY_VALUES[type], ...(notnull ? [] : [null])].map((value) => [value]);
    await database.execAsync('BEGIN');

    await fc.assert(
      fc.asyncProperty(ARBITRARIES[type], async (value) => {
        // The driver cuts a text parameter at NUL, so text travels as JSON.
        const [expression, parameter] = type === 'TEXT' ? ["? ->> '$'", JSON.stringify(value)] : ['?', value];
        await database.getAllAsync(`UPDATE ${table} SET "${column}" = ${expression}`, [parameter]);

        const [{ isValid }] = await database.getAllAsync(`SELECT ${predicate} AS isValid FROM ${table}`, []);

        expect(isValid).toBe(parseRows([{ ...validRow, [column]: value }]).length);
      }),
      { seed: 1, numRuns: 300, examples },
    );
  });
});
