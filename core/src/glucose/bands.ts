export const TARGET_MGDL = { low: 70, high: 180 } as const;
export const VERY_LOW_MGDL = 54;
export const VERY_HIGH_MGDL = 250;

export const BANDS = ['veryLow', 'low', 'inRange', 'high', 'veryHigh'] as const;
export type Band = (typeof BANDS)[number];

/** Rounded first: 10.0 mmol/L is 180.16 mg/dL, and is in range. */
export function bandOf(mgdl: number): Band {
  const whole = Math.round(mgdl);
  if (whole < VERY_LOW_MGDL) return 'veryLow';
  if (whole < TARGET_MGDL.low) return 'low';
  if (whole <= TARGET_MGDL.high) return 'inRange';
  return whole <= VERY_HIGH_MGDL ? 'high' : 'veryHigh';
}
