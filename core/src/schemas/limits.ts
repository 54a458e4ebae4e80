export interface Bounds {
  min: number;
  max: number;
}

/** Each input's limits, in stored units. Forms and the server both read them here. */
export const BOUNDS = {
  weightKg: { min: 25, max: 350 },
  heightCm: { min: 100, max: 250 },
  systolic: { min: 70, max: 250 },
  diastolic: { min: 40, max: 150 },
  pulse: { min: 30, max: 220 },
  portionGrams: { min: 1, max: 2000 },
  exerciseMinutes: { min: 1, max: 600 },
  typedMgdl: { min: 20, max: 600 },
} as const satisfies Record<string, Bounds>;

export const MAX_REQUEST_BYTES = 1_000_000;
export const MAX_IMPORT_BYTES = 50_000_000;
export const MAX_MEAL_ITEMS = 100;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_NAME_LENGTH = 200;
/** Pure fat has about 900. */
export const MAX_KCAL_PER_100G = 910;
export const MAX_GI = 150;
