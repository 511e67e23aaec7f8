import { parseRecording } from '../../dev/parse-recording';

describe('parseRecording', () => {
  it.each([
    ['the standard header', 't,ax,ay,az\n20,0.5,-1,1e-2\n'],
    ['reordered and extra columns', 'az, gx, t, ay, ax\n0.01,9,20,-1,0.5'],
    ['a byte order mark, CRLF and blank lines', '\uFEFFt,ax,ay,az\r\n\r\n20,0.5,-1,0.01\r\n'],
  ])('reads %s', (_name, csvText) => {
    expect(parseRecording(csvText)).toEqual([{ t: 20, ax: 0.5, ay: -1, az: 0.01 }]);
  });

  it.each([
    ['an empty file', '', 'Missing: t, ax, ay, az.'],
    ['a JSON file', '{"samples": []}', 'must be a CSV file'],
    ['a missing column', 't,ax,ay\n0,0,0', 'Missing: az.'],
    ['a header alone', 't,ax,ay,az\n', 'no samples'],
    [
      'text in a cell',
      't,ax,ay,az\n0,0,0,1\n20,0,up,1',
      'Sample 2: column ay must be a number, but is "up".',
    ],
    ['a truncated row', 't,ax,ay,az\n0,0,0', 'Sample 1: column az must be a number'],
  ])('rejects %s', (_name, csvText, expectedMessage) => {
    expect(() => parseRecording(csvText)).toThrow(expectedMessage);
  });
});
