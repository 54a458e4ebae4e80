// A generated member's logs, for the demo and the benchmarks. They describe nobody.
import { activities } from '@metabolic/catalog/activities';
import { kcalBurned } from '@metabolic/core/exercise/burned';
import { originChanges } from '@metabolic/core/glucose/originChanges';
import { sampleReadings } from '@metabolic/core/glucose/sampleReadings';
import { profileChanges } from '@metabolic/core/profile/calorieTarget';
import { EVERY_WEEKDAY } from '@metabolic/core/schedule/plans';
import { rulesOf } from '@metabolic/core/sync/kinds';
import type { Change } from '@metabolic/core/sync/logbook';
import { logbookOf } from '@metabolic/core/sync/shelves';
import { daysEnding, daysIn, weekdayOf, type Day } from '@metabolic/core/time/day';
import { HOUR_MS } from '@metabolic/core/time/duration';
import { dayAt, instantOf, instantOn, momentAt, momentOn, type Moment } from '@metabolic/core/time/moment';
import { namedZone, type Zone } from '@metabolic/core/time/zone';
import { MENU, portionsOf, SNACK } from './plates';
import { around, seeded, type Random } from './random';

export interface HistoryOptions {
  /** Today included. With 0, the member has only finished onboarding. */
  days: number;
  nowMs: number;
  zoneName: string;
  seed?: number;
  name?: string;
}

const MEAL_TYPES = ['breakfast', 'lunch', 'dinner'] as const;
const MEDICATION = { id: 'sample-medication', name: 'Metformin', dose: 500, unit: 'mg' };
const DOSE_TIMES = ['08:00', '19:00'];
const EXERCISE = { id: 'sample-exercise', time: '17:30', minutes: 30, weekdays: [1, 3, 5, 6] };
const LAST_WEIGHT_KG = 84;

const glucoseBetween = (fromMs: number, toMs: number, zone: Zone): number[] =>
  sampleReadings(fromMs, toMs, zone).map(({ mgdl }) => mgdl);

/** The curve comes first, so each meal gets the plate that suits its rise: the gentlest third, and so on. */
function meals(days: Day[], zone: Zone): Change[] {
  return MEAL_TYPES.flatMap((mealType) => {
    const { time, plates } = MENU[mealType];
    const byRise = days
      .map((day) => {
        const eatenMs = instantOn(day, time, zone);
        const curve = glucoseBetween(eatenMs - 1, eatenMs + HOUR_MS, zone);
        return { eatenAt: momentAt(eatenMs, zone), rise: Math.max(...curve) - (curve[0] ?? 0) };
      })
      .sort((first, second) => first.rise - second.rise);
    return byRise.map(({ eatenAt }, rank): Change => {
      const items = portionsOf(plates[Math.floor((rank / days.length) * plates.length)] ?? {});
      return { kind: 'meal', body: { mealType, eatenAt, items } };
    });
  });
}

function walk(): { activity: string; met: number; minutes: number } {
  const [first] = activities();
  if (!first) throw new Error('The catalogue has no activities.');
  return { activity: first.name, met: first.met, minutes: EXERCISE.minutes };
}

function* logsOn(day: Day, daysAgo: number, zone: Zone, random: Random): Generator<Change> {
  const on = (time: string): Moment => momentOn(day, time, zone);
  const near = (middle: number, spread: number): number => Math.round(around(middle, spread, random));
  const weightKg = near(10 * (LAST_WEIGHT_KG + 8 * Math.tanh(daysAgo / 90)), 2) / 10;
  yield { kind: 'weight', body: { at: on('07:00'), weightKg } };

  const wokeMs = instantOf(on('07:10'));
  const [fastingMgdl = 0] = glucoseBetween(wokeMs - 1, wokeMs, zone);
  yield { kind: 'typedReading', body: { at: on('07:10'), mgdl: near(fastingMgdl, 4), tag: 'fasting' } };

  const night = random();
  const quality = night < 0.5 ? 'good' : night < 0.8 ? 'normal' : 'not_good';
  yield { kind: 'sleep', body: { date: day, quality } };
  const level = night < 0.6 ? 'normal' : night < 0.9 ? 'slightly' : 'stressed';
  yield { kind: 'stress', body: { at: on('15:00'), level } };

  if (daysAgo % 3 === 0) {
    const at = on('07:20');
    yield { kind: 'bloodPressure', body: { at, systolic: near(122, 6), diastolic: near(77, 4) } };
    yield { kind: 'pulse', body: { at, bpm: near(68, 6) } };
  }
  if (random() < 0.4) {
    yield { kind: 'meal', body: { mealType: 'snack', eatenAt: on('16:00'), items: portionsOf(SNACK) } };
  }
  if (EXERCISE.weekdays.includes(weekdayOf(day))) {
    const session = { ...walk(), startedAt: on(EXERCISE.time), planId: EXERCISE.id };
    const kcal = kcalBurned(session.met, weightKg, session.minutes);
    yield { kind: 'exercise', body: { ...session, kcal, source: 'manual' } };
  }
  const { id: medicationId, ...medication } = MEDICATION;
  for (const time of DOSE_TIMES) {
    const times = { time, scheduledAt: on(time), actedAt: on(time), markedAt: on(time) };
    const status = random() < 0.95 ? 'taken' : 'skipped';
    yield { kind: 'dose', body: { medicationId, ...medication, ...times, status } };
  }
}

function plans(since: Moment): Change[] {
  const { id: medicationId, ...medication } = MEDICATION;
  const { time, weekdays } = EXERCISE;
  return [
    {
      kind: 'medication',
      id: medicationId,
      body: { ...medication, times: DOSE_TIMES, active: true, since, earlier: [] },
    },
    { kind: 'exercisePlan', id: EXERCISE.id, body: { ...walk(), time, repeat: 'weekly', weekdays } },
    {
      kind: 'mealPlan',
      body: {
        mealType: 'dinner',
        items: portionsOf(MENU.dinner.plates[0]),
        time: MENU.dinner.time,
        weekdays: EVERY_WEEKDAY,
        goalTag: 'both',
      },
    },
    { kind: 'reminder', body: { kind: 'sleep', time: '22:30', enabled: true } },
  ];
}

/**
 * Filed as a sensor's, since readings of the type `sample` give no insights and never reach a coach.
 * So they belong on a throwaway server only.
 */
export function glucoseChanges(sinceMs: number, untilMs: number, zone: Zone): Change[] {
  const origin = { id: 'sample-sensor', label: 'Sample data', addedAt: momentAt(sinceMs, zone) };
  const readings = sampleReadings(sinceMs, untilMs, zone);
  return originChanges(logbookOf([]), { ...origin, type: 'sensor' }, readings).changes;
}

export function sampleHistory({ days, nowMs, zoneName, seed = 1, name }: HistoryOptions): Change[] {
  const zone = namedZone(zoneName);
  const random = seeded(seed);
  const range = daysEnding(dayAt(nowMs, zone), Math.max(days, 1));
  const since = momentOn(range.from, '00:00', zone);
  const account: Change[] = [
    ...profileChanges(
      {
        name: name ?? 'Sample member',
        heightCm: 174,
        goal: 'both',
        targetWeightKg: 78,
        units: 'metric',
        glucoseUnit: 'mg/dL',
        measuresWith: 'sensor',
        disclaimerAcceptedAt: since,
      },
      range.from,
    ),
    { kind: 'homeZone', body: { name: zoneName } },
    { kind: 'sharing', body: { enabled: true } },
  ];
  if (days === 0) return [...account, { kind: 'weight', body: { at: since, weightKg: LAST_WEIGHT_KG } }];

  const dates = daysIn(range);
  const logs = [
    ...meals(dates, zone),
    ...dates.flatMap((day, index) => [...logsOn(day, days - 1 - index, zone, random)]),
  ].filter(({ kind, body }) => kind === 'sleep' || instantOf(rulesOf(kind).when?.(body) ?? '') <= nowMs);
  return [...account, ...plans(since), ...logs, ...glucoseChanges(instantOf(since), nowMs, zone)];
}
