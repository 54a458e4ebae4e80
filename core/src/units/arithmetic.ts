export const sumOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

export const meanOf = (values: readonly number[]): number => sumOf(values) / values.length;

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
