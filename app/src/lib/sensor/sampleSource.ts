import { sampleReadings } from '@metabolic/core/glucose/sampleReadings';
import { DAY_MS } from '@metabolic/core/time/duration';
import type { Zone } from '@metabolic/core/time/zone';
import type { GlucoseSource } from './glucoseSource';

/** Enough to fill the two-week summary. */
const HISTORY_MS = 14 * DAY_MS;

export const sampleSource = (zone: Zone): GlucoseSource => ({
  connect: async () => {},
  disconnect: async () => {},
  readingsSince: async (ms) => sampleReadings(Math.max(ms, Date.now() - HISTORY_MS), Date.now(), zone),
});
