import Papa from 'papaparse';

import type { MotionSample } from '../src/counting/motion-sample';

const COLUMNS = ['t', 'ax', 'ay', 'az'] as const;

/** Parses CSV text with the columns `t` (milliseconds) and `ax`, `ay`, `az` (g). Throws on any other content. */
export function parseRecording(csvText: string): MotionSample[] {
  const { data: rows, meta } = Papa.parse<Record<string, unknown>>(csvText, {
    header: true,
    delimiter: ',',
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim(),
  });

  const missingColumns = COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `A recording must be a CSV file with the columns ${COLUMNS.join(', ')}. Missing: ${missingColumns.join(', ')}.`,
    );
  }
  if (rows.length === 0) throw new Error('The recording has a header but no samples.');

  return rows.map((row, rowIndex) => {
    const readNumber = (column: (typeof COLUMNS)[number]) => {
      const value = row[column];
      if (typeof value === 'number') return value;
      throw new Error(`Sample ${rowIndex + 1}: column ${column} must be a number, but is "${value ?? ''}".`);
    };
    return { t: readNumber('t'), ax: readNumber('ax'), ay: readNumber('ay'), az: readNumber('az') };
  });
}
