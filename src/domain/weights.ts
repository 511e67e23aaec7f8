import { MAX_WEIGHT, WEIGHT_RESOLUTION } from './limits';
import type { WeightUnit } from './schemas';

const POUNDS_PER_KILOGRAM = 2.20462;

/** The smallest usual pair of plates. */
export const PLATE_STEP: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

/** A weight with the unit in which it was entered. A null `weight` means "no weight". */
export interface Load {
  weight: number | null;
  unit: WeightUnit;
}

export function convertWeight(weight: number, fromUnit: WeightUnit, toUnit: WeightUnit): number {
  if (fromUnit === toUnit) return weight;
  return toUnit === 'lb' ? weight * POUNDS_PER_KILOGRAM : weight / POUNDS_PER_KILOGRAM;
}

export function roundWeight(weight: number): number {
  return Math.round(weight / WEIGHT_RESOLUTION) * WEIGHT_RESOLUTION;
}

/** Unrounded, for comparisons and totals. "No weight" is 0. */
export function getWeightKg({ weight, unit }: Load): number {
  return convertWeight(weight ?? 0, unit, 'kg');
}

export function getDisplayWeight({ weight, unit }: Load, displayUnit: WeightUnit): number | null {
  return weight === null ? null : roundWeight(convertWeight(weight, unit, displayUnit));
}

/** Adds `delta` within the valid range. Stepping down to 0 gives null, "no weight". */
export function stepWeight(weight: number | null, delta: number): number | null {
  const steppedWeight = Math.min((weight ?? 0) + delta, MAX_WEIGHT);
  return steppedWeight > 0 ? steppedWeight : null;
}

export type WeightParseResult =
  | { isValid: true; weight: number | null }
  | { isValid: false; reason: 'not-a-number' | 'too-heavy' | 'between-steps' };

/** Accepts a decimal point or comma. Empty `text` means "no weight". */
export function parseWeight(text: string): WeightParseResult {
  const decimalText = text.trim().replace(',', '.');
  if (decimalText === '') return { isValid: true, weight: null };
  // At most two decimals, so that a thousands separator, as in "1,000", is not read as a decimal comma.
  if (!/^(\d+\.?|\d*\.\d{1,2})$/.test(decimalText)) return { isValid: false, reason: 'not-a-number' };

  const weight = Number(decimalText);
  if (weight > MAX_WEIGHT) return { isValid: false, reason: 'too-heavy' };
  if (weight !== roundWeight(weight)) return { isValid: false, reason: 'between-steps' };
  return { isValid: true, weight };
}
