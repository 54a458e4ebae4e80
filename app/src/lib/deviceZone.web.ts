import type { Zone } from '@metabolic/core/time/zone';

export const deviceZone: Zone = (ms) => -new Date(ms).getTimezoneOffset();

/** A browser's `Date` follows the zone by itself. */
export function followDeviceZone(): void {}
