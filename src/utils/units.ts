import { limits } from '../api/generated/limits';
import { roundTo } from './numbers';

export type WeightUnit = 'kg' | 'lb';
export type HeightUnit = 'cm' | 'ft';

export interface FeetAndInches {
  feet: number;
  inches: number;
}

const { weightKg: weightLimits, heightCm: heightLimits } = limits.GuideInputs;

export const WEIGHT_RANGE_KG = { min: weightLimits.minimum, max: weightLimits.maximum };
export const HEIGHT_RANGE_CM = { min: heightLimits.minimum, max: heightLimits.maximum };

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const CENTIMETERS_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

/** Does not round, so that `convertFromKilograms` returns the value that was typed. */
export function convertToKilograms(value: number, unit: WeightUnit): number {
  return value * KILOGRAMS_PER_UNIT[unit];
}

/** Keeps two decimals of a value typed in `unit`, and one of a value converted from the other. */
export function convertFromKilograms(weightKg: number, unit: WeightUnit): number {
  return roundUnlessTyped(weightKg / KILOGRAMS_PER_UNIT[unit], 1);
}

/** The accepted weights in `unit`, rounded inward to whole numbers for error messages. */
export function getWeightRange(unit: WeightUnit): { min: number; max: number } {
  return {
    min: Math.ceil(WEIGHT_RANGE_KG.min / KILOGRAMS_PER_UNIT[unit]),
    max: Math.floor(WEIGHT_RANGE_KG.max / KILOGRAMS_PER_UNIT[unit]),
  };
}

export function convertToCentimeters({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CENTIMETERS_PER_INCH;
}

/** Keeps fractional inches that were typed; a metric height rounds to the nearest inch. */
export function convertToFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = roundUnlessTyped(heightCm / CENTIMETERS_PER_INCH, 0);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundTo(totalInches % INCHES_PER_FOOT, 2),
  };
}

/** A value with at most two decimals, up to floating-point error, was typed in its own unit. */
function roundUnlessTyped(value: number, fractionDigits: number): number {
  const typedValue = roundTo(value, 2);
  return Math.abs(value - typedValue) < 1e-6 ? typedValue : roundTo(value, fractionDigits);
}
