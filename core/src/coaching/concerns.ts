import { bandOf, type Band } from '../glucose/bands';
import { readingsBetween } from '../glucose/readings';
import { byTime, splitAtGaps } from '../glucose/sensorReading';
import { typedReadingsBetween } from '../glucose/typedReading';
import type { Concern } from '../schemas/coaching';
import { ONLY_ID } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { daysBetween, daysIn, singleDay, type Day, type DayRange } from '../time/day';
import { DAY_MS } from '../time/duration';
import { dayAt } from '../time/moment';
import { homeZoneOrUtc, SHARED_DAYS } from './sharing';

export const CONCERN_DAYS = 7;
const QUIET_AFTER_DAYS = 3;

/** What a member enters by hand. A sensor goes on sending whether or not they are still taking part. */
export const LOGGED_KINDS = ['meal', 'typedReading', 'weight'] as const;

/** What concerns are worked out from. It stays right as time passes, so only a change of logs renews it. */
export interface LogDigest {
  zoneName?: string;
  lastLoggedDay?: Day;
  /** When each began, in ms. */
  lows: number[];
  highs: number[];
}

export function digestOf(
  logbook: Logbook<'glucoseOrigin' | 'sensorDay' | 'typedReading' | 'homeZone'>,
  lastLoggedDay: Day | undefined,
  nowMs: number,
): LogDigest {
  // A day's margin keeps a low that began before the week out of it, and allows for a phone's fast clock.
  const span = { fromMs: nowMs - (CONCERN_DAYS + 1) * DAY_MS, toMs: nowMs + DAY_MS };
  const trace = readingsBetween(logbook, span);
  const readings = [...(trace.isSample ? [] : trace.readings), ...typedReadingsBetween(logbook, span)];
  // Readings in these bands with no gap between them are one episode.
  const episodeStarts = (...bands: Band[]): number[] =>
    splitAtGaps(readings.filter(({ mgdl }) => bands.includes(bandOf(mgdl))).sort(byTime)).flatMap(
      ([first]) => first?.atMs ?? [],
    );
  return {
    zoneName: logbook.get('homeZone', ONLY_ID)?.name,
    lastLoggedDay,
    lows: episodeStarts('veryLow', 'low'),
    highs: episodeStarts('veryHigh'),
  };
}

export const episodesThisWeek = (starts: number[], nowMs: number): number[] =>
  starts.filter((atMs) => atMs > nowMs - CONCERN_DAYS * DAY_MS);

/** The most pressing first. Quiet days are counted no further back than logs are shared. */
export function concernsOf({ zoneName, lastLoggedDay, lows, highs }: LogDigest, nowMs: number): Concern[] {
  const quietDays = lastLoggedDay ? daysBetween(lastLoggedDay, dayAt(nowMs, homeZoneOrUtc(zoneName))) : 0;
  const concerns: Concern[] = [
    { type: 'lows', count: episodesThisWeek(lows, nowMs).length },
    { type: 'highs', count: episodesThisWeek(highs, nowMs).length },
    { type: 'quiet', count: quietDays >= QUIET_AFTER_DAYS ? Math.min(quietDays, SHARED_DAYS) : 0 },
  ];
  return concerns.filter(({ count }) => count > 0);
}

const URGENCY: Concern['type'][] = ['lows', 'highs', 'quiet'];

/** Most lows first, then most highs. Of the quiet, those who stopped last: they are the easiest to win back. */
export function byUrgency([first]: Concern[], [second]: Concern[]): number {
  if (!first || !second) return Number(!first) - Number(!second);
  const byCount = first.type === 'quiet' ? first.count - second.count : second.count - first.count;
  return URGENCY.indexOf(first.type) - URGENCY.indexOf(second.type) || byCount;
}

export const daysLogged = (logbook: Logbook<(typeof LOGGED_KINDS)[number]>, range: DayRange): Day[] =>
  daysIn(range).filter((day) => LOGGED_KINDS.some((kind) => logbook.list(kind, singleDay(day)).length > 0));
