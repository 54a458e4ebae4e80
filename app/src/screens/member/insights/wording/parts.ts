import type { Evidence } from '@metabolic/core/insights/evidence';
import type { SwapIdea } from '@metabolic/core/insights/swaps';
import type { Day } from '@metabolic/core/time/day';
import { formatDate } from '@/lib/format/time';
import type { Destination } from '@/lib/notifier/notifier.types';

export interface Figure {
  value: string;
  label: string;
}

export interface InsightWords {
  title: string;
  /** What was eaten. */
  plate?: string;
  figures?: Figure[];
  text: string;
  swap?: SwapIdea;
  compared?: { name: string; evidence: Evidence }[];
  opens: Destination;
}

export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');

/** `7 Dec`, kept on one line. */
export const shortDate = (day: Day): string => formatDate(day).replaceAll(' ', '\u00a0');
