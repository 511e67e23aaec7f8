import * as fc from 'fast-check';

import { estimateTextWidth, fitFontSize } from '../../src/components/font-metrics';

describe('estimateTextWidth', () => {
  it('gives all digits one width, so that a changing count keeps its size', () => {
    expect(estimateTextWidth('111', 40)).toBe(estimateTextWidth('200', 40));
  });

  it('gives punctuation less width than a digit', () => {
    expect(estimateTextWidth('1:30', 40)).toBeLessThan(estimateTextWidth('1030', 40));
  });
});

describe('fitFontSize', () => {
  it.each(['', '8'])('keeps the font size of "%s", which fits', (text) => {
    expect(fitFontSize(text, 76, 88)).toBe(76);
  });

  it('never goes below 12', () => {
    expect(fitFontSize('Overhead Press', 15, 20)).toBe(12);
  });

  it('shrinks text to the largest whole size that fits', () => {
    const textArbitrary = fc.string({ minLength: 1, maxLength: 14 });

    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 120, max: 400 }), (text, maxWidth) => {
        const fontSize = fitFontSize(text, Infinity, maxWidth);
        expect(Math.round(estimateTextWidth(text, fontSize))).toBeLessThanOrEqual(maxWidth);
        expect(estimateTextWidth(text, fontSize + 1)).toBeGreaterThanOrEqual(maxWidth);
      }),
      { seed: 1 },
    );
  });
});
