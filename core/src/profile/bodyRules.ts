import type { Bounds } from '../schemas/limits';
import type { Day } from '../time/day';
import { CM_PER_INCH } from '../units/body';
import { roundTo } from '../units/typedNumber';
import { UNDERWEIGHT_BMI } from './calorieTarget';

export const INCHES_PER_FOOT = 12;
export const ADULT_AGE = 18;
const OLDEST_AGE = 120;

export interface FeetAndInches {
  feet: number;
  inches: number;
}

export const splitInches = (inches: number): FeetAndInches => ({
  feet: Math.floor(inches / INCHES_PER_FOOT),
  inches: inches % INCHES_PER_FOOT,
});

/** To the half inch. Rounding before splitting keeps 182.8 cm from reading "5 ft 12 in". */
export const feetAndInchesOf = (heightCm: number): FeetAndInches =>
  splitInches(roundTo((heightCm / CM_PER_INCH) * 2) / 2);

export const heightCmFrom = ({ feet, inches }: FeetAndInches): number =>
  roundTo((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, 6);

/** A target under this would be underweight. */
export const lowestTargetKg = (heightCm: number): number =>
  roundTo(UNDERWEIGHT_BMI * (heightCm / 100) ** 2, 6);

/** Only the year is asked, so everyone who turns 18 in this one passes. */
export function adultBirthYears(today: Day): Bounds {
  const year = Number(today.slice(0, 4));
  return { min: year - OLDEST_AGE, max: year - ADULT_AGE };
}
