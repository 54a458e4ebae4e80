import { z } from 'zod';
import { kcalBurned } from '../exercise/burned';
import { exerciseEntrySchema } from '../schemas/exercise';
import { BOUNDS } from '../schemas/limits';
import type { BodyOf } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { momentAt } from '../time/moment';
import type { Zone } from '../time/zone';
import { workoutMet } from './workoutMets';

const seenWorkoutSchema = z.object({
  externalId: z.string(),
  activity: z.string(),
  startMs: z.number(),
  minutes: z.number(),
  kcal: z.number().optional(),
});

/** A workout in the phone's health store. */
export type HealthWorkout = z.infer<typeof seenWorkoutSchema>;

/** What this phone's store held at the last look, which is how a change or a deletion there is noticed. */
export const seenWorkoutsSchema = z.array(seenWorkoutSchema);

const MAX_MET = exerciseEntrySchema.shape.met.maxValue ?? Infinity;

function entryFor(workout: HealthWorkout, weightKg: number, zone: Zone): BodyOf<'exercise'> | undefined {
  const minutes = Math.min(Math.round(workout.minutes), BOUNDS.exerciseMinutes.max);
  const kcalPerMet = kcalBurned(1, weightKg, minutes);
  // The store's own figure is measured, so it is used unless no person could have burned it.
  const measuredMet = (workout.kcal ?? 0) / kcalPerMet;
  const isMeasured = measuredMet > 0 && measuredMet <= MAX_MET;
  const met = isMeasured ? measuredMet : workoutMet(workout.activity);
  return exerciseEntrySchema.safeParse({
    activity: workout.activity,
    met,
    minutes,
    kcal: isMeasured ? workout.kcal : met * kcalPerMet,
    startedAt: Number.isFinite(workout.startMs) && momentAt(workout.startMs, zone),
    source: 'health',
    externalId: workout.externalId,
  }).data;
}

const isSame = (first: HealthWorkout, second: HealthWorkout): boolean =>
  (['activity', 'startMs', 'minutes', 'kcal'] as const).every((field) => first[field] === second[field]);

export interface WorkoutLook {
  /** All that the store holds from `sinceMs` on. */
  found: readonly HealthWorkout[];
  sinceMs: number;
  seen: readonly HealthWorkout[];
  weightKg: number;
  zone: Zone;
}

/**
 * Follows the store: a new workout is added, a changed one updated and a removed one deleted. What the member
 * deleted here stays deleted, and what they edited stays until the store changes that workout.
 */
export function workoutChanges(logbook: Logbook<'exercise'>, look: WorkoutLook): Change[] {
  const { found, sinceMs, seen, weightKg, zone } = look;
  const seenById = new Map(seen.map((workout) => [workout.externalId, workout]));
  const saves = found.flatMap((workout): Change[] => {
    const before = seenById.get(workout.externalId);
    if (logbook.wasDeleted('exercise', workout.externalId)) return [];
    if (logbook.get('exercise', workout.externalId) && (!before || isSame(before, workout))) return [];
    const body = entryFor(workout, weightKg, zone);
    return body ? [{ kind: 'exercise', body }] : [];
  });

  // HealthKit answers a withdrawn permission with an empty list, which must not read as "all deleted".
  if (found.length === 0) return saves;
  const foundIds = new Set(found.map(({ externalId }) => externalId));
  const deletions = seen
    .filter(({ externalId, startMs }) => startMs > sinceMs && !foundIds.has(externalId))
    .filter(({ externalId }) => logbook.get('exercise', externalId))
    .map(({ externalId }): Change => ({ kind: 'exercise', id: externalId, body: null }));
  return [...saves, ...deletions];
}
