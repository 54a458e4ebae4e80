const MGDL_PER_MMOL = 18.016;

export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

export const glucoseIn = (mgdl: number, unit: GlucoseUnit): number =>
  unit === 'mg/dL' ? mgdl : mgdl / MGDL_PER_MMOL;

export const mgdlFrom = (value: number, unit: GlucoseUnit): number =>
  unit === 'mg/dL' ? value : value * MGDL_PER_MMOL;

export const glucoseDecimals = (unit: GlucoseUnit): number => (unit === 'mg/dL' ? 0 : 1);
