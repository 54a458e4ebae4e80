import type { z } from 'zod';
import { sensorDayUnion } from '../glucose/sensorDayUnion';
import { heldThreadSchema, queuedMessageSchema } from '../schemas/coaching';
import { deviceValueSchema } from '../schemas/device';
import { exerciseEntrySchema, exercisePlanSchema } from '../schemas/exercise';
import { customFoodSchema } from '../schemas/food';
import { glucoseOriginSchema, sensorDaySchema, typedReadingSchema } from '../schemas/glucose';
import { alertInsightId, alertInsightSchema, dismissedStepSchema } from '../schemas/insight';
import { mealPlanSchema, mealSchema } from '../schemas/meal';
import { doseSchema, medicationSchema } from '../schemas/medication';
import { homeZoneSchema, profileSchema, sharingSchema, targetBasisSchema } from '../schemas/profile';
import { reminderSchema } from '../schemas/reminder';
import {
  bloodPressureSchema,
  pulseSchema,
  sleepSchema,
  stressSchema,
  weightSchema,
} from '../schemas/wellbeing';
import type { Day } from '../time/day';
import { dayOf, type Moment } from '../time/moment';

export interface KindRules<Body> {
  schema: z.ZodType<Body>;
  /** Files the record under its day and orders it within that day. */
  when?(body: Body): Moment | Day;
  /** The natural id, where there is one: two devices that log the same thing then make one record. */
  idOf?(body: Body): string | undefined;
  /** Joins two versions, in place of "the later one wins". Must be commutative and idempotent. */
  union?(first: Body, second: Body): Body;
  /** The kind whose record owns this one. Ids read `<owner id>/<rest>`, and an owner's deletion is final. */
  ownedBy?: string;
  /** Never leaves the device. */
  deviceOnly?: true;
}

const kind = <Body>(
  schema: z.ZodType<Body>,
  rules: NoInfer<Omit<KindRules<Body>, 'schema'>> = {},
): KindRules<Body> => ({
  schema,
  ...rules,
});

/** The id of a kind that has one record per member. */
export const ONLY_ID = 'me';
const single = { idOf: (): string => ONLY_ID };
const timed = { when: (body: { at: Moment }): Moment => body.at };

const KINDS = {
  profile: kind(profileSchema, single),
  targetBasis: kind(targetBasisSchema, { when: ({ day }) => day, idOf: ({ day }) => day }),
  sharing: kind(sharingSchema, single),
  homeZone: kind(homeZoneSchema, single),

  customFood: kind(customFoodSchema),

  meal: kind(mealSchema, { when: ({ eatenAt }) => eatenAt }),
  mealPlan: kind(mealPlanSchema),

  typedReading: kind(typedReadingSchema, timed),
  glucoseOrigin: kind(glucoseOriginSchema),
  sensorDay: kind(sensorDaySchema, {
    when: ({ day }) => day,
    idOf: ({ originId, day }) => `${originId}/${day}`,
    union: sensorDayUnion,
    ownedBy: 'glucoseOrigin',
  }),

  exercise: kind(exerciseEntrySchema, {
    when: ({ startedAt }) => startedAt,
    idOf: ({ externalId }) => externalId,
  }),
  exercisePlan: kind(exercisePlanSchema),

  sleep: kind(sleepSchema, { when: ({ date }) => date, idOf: ({ date }) => date }),
  stress: kind(stressSchema, timed),
  weight: kind(weightSchema, timed),
  bloodPressure: kind(bloodPressureSchema, timed),
  pulse: kind(pulseSchema, timed),

  medication: kind(medicationSchema),
  dose: kind(doseSchema, {
    when: ({ scheduledAt }) => scheduledAt,
    idOf: ({ medicationId, scheduledAt, time }) => `${medicationId}/${dayOf(scheduledAt)}/${time}`,
  }),
  reminder: kind(reminderSchema, { idOf: (body) => (body.kind === 'sleep' ? body.kind : body.refId) }),

  insight: kind(alertInsightSchema, { when: ({ readingAt }) => readingAt, idOf: alertInsightId }),
  dismissedStep: kind(dismissedStepSchema, timed),

  thread: kind(heldThreadSchema, { idOf: ({ threadId }) => threadId, deviceOnly: true }),
  queuedMessage: kind(queuedMessageSchema, { deviceOnly: true }),
  deviceValue: kind(deviceValueSchema, { deviceOnly: true }),
};

export type Kind = keyof typeof KINDS;
type Bodies = { [K in Kind]: z.infer<(typeof KINDS)[K]['schema']> };
export type BodyOf<K extends Kind> = Bodies[K];

/** A record as screens and rules see it. */
export type Entry<K extends Kind> = BodyOf<K> & { id: string };

export const ALL_KINDS = Object.keys(KINDS) as Kind[];

export const isKind = (name: string): name is Kind => Object.hasOwn(KINDS, name);

export const rulesOf = (name: Kind): KindRules<unknown> => KINDS[name];

export const kindsOwnedBy = (owner: Kind): Kind[] =>
  ALL_KINDS.filter((name) => rulesOf(name).ownedBy === owner);
