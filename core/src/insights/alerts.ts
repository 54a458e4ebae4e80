import type { TimeSpan } from '../glucose/readings';
import { realSensorReadings } from '../glucose/readings';
import { SAME_READING_MS, byTime } from '../glucose/sensorReading';
import { withInstant } from '../glucose/typedReading';
import type { Entry } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { utcDay } from '../time/day';
import { DAY_MS, HOUR_MS } from '../time/duration';
import { instantOf, momentAt, zoneOf, type Moment } from '../time/moment';
import type { Zone } from '../time/zone';
import {
  FRESH_MS,
  READING_KINDS,
  alerting,
  isLow,
  realReadings,
  standingReadings,
  type AlertReading,
} from './alertReadings';

const ALLOWANCE_MS = 3 * HOUR_MS;
/** Lows, or highs, closer together than this are one spell. */
const SPELL_BREAK_MS = HOUR_MS;

export const ALERT_LOG_KINDS = [...READING_KINDS, 'insight'] as const;
export type AlertLogbook = Logbook<(typeof ALERT_LOG_KINDS)[number]>;

/** A stored alert with its reading as that stands now. */
export interface RaisedAlert extends AlertReading {
  id: string;
  at: Moment;
  notifiedMs?: number;
}

/** Undefined once the reading is deleted, or corrected out of the alert's kind. */
function withReading(logbook: AlertLogbook, record: Entry<'insight'>): RaisedAlert | undefined {
  const { id, rule, typedId, readingAt, createdAt, notified } = record;
  const typed = typedId ? logbook.get('typedReading', typedId) : undefined;
  const ms = instantOf(readingAt);
  const found = typedId
    ? typed && { typedId, atMs: withInstant(typed).atMs, mgdl: typed.mgdl }
    : realSensorReadings(logbook, { fromMs: ms - SAME_READING_MS + 1, toMs: ms + SAME_READING_MS - 1 })[0];
  const reading = found && alerting(found);
  if (reading?.kind !== rule) return undefined;
  const createdMs = instantOf(createdAt);
  return {
    ...reading,
    id,
    at: typed?.at ?? momentAt(reading.atMs, zoneOf(readingAt)),
    // A reading that was then moved hours back no longer holds the allowance.
    notifiedMs: notified && createdMs - reading.atMs <= FRESH_MS ? createdMs : undefined,
  };
}

const standingAlerts = (logbook: AlertLogbook, { fromMs, toMs }: TimeSpan): RaisedAlert[] =>
  logbook
    .list('insight', { from: utcDay(fromMs - DAY_MS), to: utcDay(toMs + DAY_MS) })
    .flatMap((record) => withReading(logbook, record) ?? [])
    .sort(byTime);

const isNear = (first: AlertReading, second: AlertReading): boolean =>
  first.kind === second.kind && Math.abs(first.atMs - second.atMs) < ALLOWANCE_MS;

/** For the feed, oldest first. What two devices each raised while apart shows once. */
export function raisedAlerts(logbook: AlertLogbook, span: TimeSpan): RaisedAlert[] {
  const kept: RaisedAlert[] = [];
  for (const alert of standingAlerts(logbook, span)) {
    const repeats = (earlier: RaisedAlert): boolean =>
      isNear(earlier, alert) && (earlier.notifiedMs !== undefined || alert.notifiedMs === undefined);
    if (!kept.some(repeats)) kept.push(alert);
  }
  return kept;
}

interface Spell extends TimeSpan {
  furthest: AlertReading;
}

function spellsIn(readings: AlertReading[]): Spell[] {
  const spells: Spell[] = [];
  for (const reading of readings) {
    const spell = spells.at(-1);
    if (spell && isLow(spell.furthest) === isLow(reading) && reading.atMs - spell.toMs <= SPELL_BREAK_MS) {
      const beyond = reading.mgdl - spell.furthest.mgdl;
      if (isLow(reading) ? beyond < 0 : beyond > 0) spell.furthest = reading;
      spell.toMs = reading.atMs;
    } else spells.push({ fromMs: reading.atMs, toMs: reading.atMs, furthest: reading });
  }
  return spells;
}

export interface DueAlerts {
  /** Store these, so that the same readings raise nothing again. */
  changes: Change[];
  notify?: AlertReading;
}

/** What the readings on record call for that has not been raised yet. */
export function dueAlerts(logbook: AlertLogbook, nowMs: number, zone: Zone): DueAlerts {
  // Two days are read, so that a spell that began before the last one is seen whole.
  const span = { fromMs: nowMs - 2 * DAY_MS, toMs: nowMs };
  const raised = standingAlerts(logbook, span);

  // On the way back up from a very low, passing through "low" is no news.
  const standing = standingReadings(logbook, nowMs);
  const current = standing.find(({ kind }) => kind === 'veryLow') ?? standing[0];
  const holdsBack = ({ kind, notifiedMs = -Infinity }: RaisedAlert): boolean =>
    kind === current?.kind && Math.min(nowMs, current.atMs) - notifiedMs < ALLOWANCE_MS;
  const notify = raised.some(holdsBack) ? undefined : current;

  const told: AlertReading[] = notify ? [...raised, notify] : raised;
  const past: AlertReading[] = [];
  const outOfRange = realReadings(logbook, span).flatMap((reading) => alerting(reading) ?? []);
  for (const { fromMs, toMs, furthest } of spellsIn(outOfRange)) {
    const covers = (alert: AlertReading): boolean =>
      isNear(alert, furthest) || (alert.kind === furthest.kind && alert.atMs >= fromMs && alert.atMs <= toMs);
    if (nowMs - furthest.atMs <= DAY_MS && ![...told, ...past].some(covers)) past.push(furthest);
  }

  const changes = [...past, ...(notify ? [notify] : [])].map((reading): Change => ({
    kind: 'insight',
    body: {
      rule: reading.kind,
      readingAt: momentAt(reading.atMs, zone),
      typedId: reading.typedId,
      createdAt: momentAt(nowMs, zone),
      notified: reading === notify,
    },
  }));
  return { changes, notify };
}
