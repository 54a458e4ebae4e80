import { weightKgOn } from '../profile/calorieTarget';
import type { BodyOf, Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { MINUTE_MS } from '../time/duration';
import { dayAt, dayOf, instantOn, momentAt, type Moment } from '../time/moment';
import type { Zone } from '../time/zone';
import { kcalBurned } from './burned';

export type ExerciseInput = Pick<BodyOf<'exercise'>, 'activity' | 'met' | 'minutes' | 'startedAt' | 'planId'>;

/** Uses the latest weight as of the entry's day, and is undefined with none. An edit of the time alone keeps the energy. */
export function exerciseFrom(
  logbook: Logbook<'weight'>,
  input: ExerciseInput,
  held?: BodyOf<'exercise'>,
): BodyOf<'exercise'> | undefined {
  if (held?.met === input.met && held.minutes === input.minutes) return { ...held, ...input };
  const weightKg = weightKgOn(logbook, dayOf(input.startedAt));
  if (weightKg === undefined) return undefined;
  return { source: 'manual', ...held, ...input, kcal: kcalBurned(input.met, weightKg, input.minutes) };
}

/** People log exercise when it is over. The start stays within today, so that it counts on the day that they see. */
export const startOfJustFinished = (minutes: number, nowMs: number, zone: Zone): Moment =>
  momentAt(Math.max(nowMs - minutes * MINUTE_MS, instantOn(dayAt(nowMs, zone), '00:00', zone)), zone);

/** A planned session ticked off at `nowMs`: at its planned time, unless it could not have finished by then. */
export function plannedSession(plan: Entry<'exercisePlan'>, nowMs: number, zone: Zone): ExerciseInput {
  const { id: planId, activity, met, minutes, time } = plan;
  const plannedMs = instantOn(dayAt(nowMs, zone), time, zone);
  const isOver = plannedMs + minutes * MINUTE_MS <= nowMs;
  const startedAt = isOver ? momentAt(plannedMs, zone) : startOfJustFinished(minutes, nowMs, zone);
  return { activity, met, minutes, startedAt, planId };
}
