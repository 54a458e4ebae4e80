import { compareTimes } from '../lookup/order';
import { targetBasisOn } from '../profile/calorieTarget';
import type { Food } from '../schemas/food';
import type { AlertKind } from '../schemas/insight';
import type { Logbook } from '../sync/logbook';
import { daysEnding, daysIn, shiftDay, type Day, type DayRange } from '../time/day';
import { MINUTE_MS } from '../time/duration';
import { dayAt, dayBounds, dayOf, instantOf } from '../time/moment';
import type { Zone } from '../time/zone';
import { isLow } from './alertReadings';
import { ALERT_LOG_KINDS, raisedAlerts, type RaisedAlert } from './alerts';
import { EVIDENCE_DAYS } from './evidence';
import { mealFinding, type MealFinding } from './mealInsights';
import { mealOutcomes } from './outcomes';
import { glucoseWeek, habitWeek, mondayOf, weekBefore, type GlucoseWeek, type HabitWeek } from './weekRecap';
import { weightFinding, type WeightFinding } from './weightInsights';

export const FEED_KINDS = [
  ...ALERT_LOG_KINDS,
  'meal',
  'exercise',
  'weight',
  'targetBasis',
  'profile',
] as const;
export type FeedLogbook = Logbook<(typeof FEED_KINDS)[number]>;

/** Home's card shows nothing older. */
const NEWS_DAYS = 7;
const STRETCH_DAYS = 14;

export type InsightType = 'glucose' | 'weight' | 'habit';

/** A day's alerts of one kind, oldest first. One card each would bury all else for someone who is often high. */
export interface AlertFinding {
  rule: 'alert';
  kind: AlertKind;
  alerts: RaisedAlert[];
}

export type Finding = AlertFinding | MealFinding | GlucoseWeek | HabitWeek | WeightFinding;

/** Identified and dated by its subject, so it is the same on every device, whenever it is worked out. */
export type Insight = Finding & { id: string; type: InsightType; day: Day; atMs: number };

/** What every coaching rule is given besides the logs. */
export interface Setting {
  nowMs: number;
  zone: Zone;
  catalogue: readonly Food[];
}

function alertInsights(logbook: FeedLogbook, { from, to }: DayRange, { zone }: Setting): Insight[] {
  const span = { fromMs: dayBounds(from, zone).startMs, toMs: dayBounds(to, zone).endMs };
  const byId = new Map<string, Insight & AlertFinding>();
  for (const alert of raisedAlerts(logbook, span)) {
    const { kind, atMs } = alert;
    const day = dayOf(alert.at);
    const id = `${kind}/${day}`;
    const alerts = [...(byId.get(id)?.alerts ?? []), alert];
    byId.set(id, { rule: 'alert', kind, alerts, id, type: 'glucose', day, atMs });
  }
  return [...byId.values()];
}

function mealInsights(
  logbook: FeedLogbook,
  { from, to }: DayRange,
  { nowMs, catalogue }: Setting,
): Insight[] {
  if (logbook.list('meal', { from, to }).length === 0) return [];
  const outcomes = mealOutcomes(logbook, { from: shiftDay(from, -EVIDENCE_DAYS - 1), to }, nowMs);
  return outcomes.flatMap((outcome): Insight | [] => {
    const day = dayOf(outcome.meal.eatenAt);
    const finding = day >= from && mealFinding(outcome, outcomes, catalogue);
    if (!finding) return [];
    const atMs = outcome.eatenMs + outcome.reachedMinutes * MINUTE_MS;
    return { ...finding, id: `${finding.rule}/${outcome.meal.id}`, type: 'glucose', day, atMs };
  });
}

function weekInsights(logbook: FeedLogbook, range: DayRange, { nowMs, zone }: Setting): Insight[] {
  return daysIn(range)
    .filter((day) => day === mondayOf(day))
    .flatMap((day) => {
      const week = weekBefore(day);
      const atMs = dayBounds(day, zone).startMs;
      return [glucoseWeek(logbook, week, zone, nowMs), habitWeek(logbook, week)].flatMap(
        (recap): Insight | [] =>
          recap
            ? {
                ...recap,
                id: `${recap.rule}/${day}`,
                type: recap.rule === 'habitWeek' ? 'habit' : 'glucose',
                day,
                atMs,
              }
            : [],
      );
    });
}

function weightInsights(logbook: FeedLogbook, range: DayRange): Insight[] {
  return logbook.list('weight', range).flatMap((entry): Insight | [] => {
    const basis = targetBasisOn(logbook, dayOf(entry.at));
    const finding = basis && weightFinding(logbook, entry, basis);
    if (!finding) return [];
    return {
      ...finding,
      id: `weight/${entry.id}`,
      type: 'weight',
      day: dayOf(entry.at),
      atMs: instantOf(entry.at),
    };
  });
}

/** The insights dated within `range`, which ends today at the latest, newest first. */
export const insightsIn = (logbook: FeedLogbook, range: DayRange, setting: Setting): Insight[] =>
  [alertInsights, mealInsights, weekInsights, weightInsights]
    .flatMap((rules) => rules(logbook, range, setting))
    .filter(({ day }) => day >= range.from && day <= range.to)
    .sort((first, second) => compareTimes(second.day, first.day) || second.atMs - first.atMs);

/** The newest of the last week. A high gives way to something that the member can act on; a low does not. */
export function latestInsight(logbook: FeedLogbook, setting: Setting): Insight | undefined {
  const today = dayAt(setting.nowMs, setting.zone);
  // The last two days mostly hold one, and spare the rest a reading.
  for (const range of [daysEnding(today, 2), daysEnding(shiftDay(today, -2), NEWS_DAYS - 2)]) {
    const insights = insightsIn(logbook, range, setting);
    const latest = insights.find((each) => each.rule !== 'alert' || isLow(each)) ?? insights[0];
    if (latest) return latest;
  }
  return undefined;
}

/** The last day before `day` that can hold an insight, which is where the feed goes on. */
export function earlierFeedDay(logbook: FeedLogbook, day: Day): Day | undefined {
  const dayBefore = shiftDay(day, -1);
  const logged = (['meal', 'weight', 'typedReading', 'sensorDay'] as const)
    .flatMap((kind) =>
      logbook
        .days(kind)
        .filter((each) => each < day)
        .slice(-1),
    )
    .sort()
    .at(-1);
  // That day's week is recapped on the Monday after it.
  return logged && [shiftDay(mondayOf(logged), 8), dayBefore].sort()[0];
}

/** The newest `wanted` or more. It reads no more fortnights than that, however little years of logs have to say. */
export function insightFeed(
  logbook: FeedLogbook,
  wanted: number,
  setting: Setting,
): { insights: Insight[]; hasEarlier: boolean } {
  const insights: Insight[] = [];
  let day: Day | undefined = dayAt(setting.nowMs, setting.zone);
  for (let read = 0; day && read < wanted && insights.length < wanted; read++) {
    const stretch = daysEnding(day, STRETCH_DAYS);
    insights.push(...insightsIn(logbook, stretch, setting));
    day = earlierFeedDay(logbook, stretch.from);
  }
  return { insights, hasEarlier: day !== undefined };
}
