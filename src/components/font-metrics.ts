import { MIN_FONT_SIZE } from './theme';

/** Barlow's ascent plus descent. iOS clips glyphs in a shorter line. */
export const LINE_HEIGHT_EM = 1.2;
/** A line has this much more space above its digits than below them. */
export const DIGIT_CENTERING_EM = 0.1;

const CHARACTER_WIDTH_EM = 0.54;
const NARROW_CHARACTER_WIDTH_EM = 0.27;
const NARROW_CHARACTERS = ' .,:·il';

/**
 * Estimates the width of one line of Barlow. Fitting text before layout gives the same size on both
 * platforms and in text inputs, which `adjustsFontSizeToFit` does not.
 */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = [...text].filter((character) => NARROW_CHARACTERS.includes(character)).length;
  return (
    fontSize * (narrowCount * NARROW_CHARACTER_WIDTH_EM + (text.length - narrowCount) * CHARACTER_WIDTH_EM)
  );
}

/** Returns `fontSize`, reduced until `text` fits `maxWidth` but never below `MIN_FONT_SIZE`. */
export function fitFontSize(text: string, fontSize: number, maxWidth: number): number {
  const largestFittingSize = Math.floor(maxWidth / estimateTextWidth(text, 1));
  return Math.max(MIN_FONT_SIZE, Math.min(fontSize, largestFittingSize));
}
