const KG_PER_LB = 0.45359237;
export const CM_PER_INCH = 2.54;
export const GRAMS_PER_OUNCE = 28.349523125;

export type UnitSystem = 'metric' | 'imperial';

export const weightUnit = (units: UnitSystem): 'kg' | 'lb' => (units === 'metric' ? 'kg' : 'lb');

export const weightIn = (kg: number, units: UnitSystem): number => (units === 'metric' ? kg : kg / KG_PER_LB);

export const kgFrom = (weight: number, units: UnitSystem): number =>
  units === 'metric' ? weight : weight * KG_PER_LB;
