// All that a coach can see of a member's logs.
import { z } from 'zod';
import { glucoseOriginSchema, sensorDaySchema, typedReadingSchema } from '../schemas/glucose';
import { mealSchema } from '../schemas/meal';
import { profileSchema } from '../schemas/profile';
import type { SyncRecord } from '../schemas/sync';
import { weightSchema } from '../schemas/wellbeing';
import { ONLY_ID, type Kind } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { ownerOf } from '../sync/merge';
import { fixedZone, namedZone, type Zone } from '../time/zone';

/** A coach can step back through these days. Each has a 14-day summary behind it, so twice as many are shared. */
export const REVIEWED_DAYS = 14;
export const SHARED_DAYS = 2 * REVIEWED_DAYS;
export const SHARED_WEIGHT_DAYS = 90;

// Fields are named one by one, so that a field added to a record later is not shared by accident.
const SHARED_PARTS = {
  profile: profileSchema.pick({
    name: true,
    goal: true,
    targetWeightKg: true,
    units: true,
    glucoseUnit: true,
  }),
  weight: weightSchema.pick({ at: true, weightKg: true }),
  meal: mealSchema.pick({ mealType: true, eatenAt: true, items: true }),
  typedReading: typedReadingSchema.pick({ at: true, mgdl: true, tag: true }),
  // An origin's label can be the name of a file.
  glucoseOrigin: glucoseOriginSchema.pick({ type: true, addedAt: true }),
  sensorDay: z
    .object(sensorDaySchema.shape)
    .pick({ originId: true, day: true, seconds: true, mgdl: true, marks: true }),
} satisfies Partial<Record<Kind, z.ZodType>>;

export type SharedKind = keyof typeof SHARED_PARTS;
export const SHARED_KINDS = Object.keys(SHARED_PARTS) as SharedKind[];

export const sharesLogs = (logbook: Logbook<'sharing'>): boolean =>
  logbook.get('sharing', ONLY_ID)?.enabled === true;

/** The shared fields of the shared kinds. Sensor readings go only if their origin is known not to be a sample. */
export function sharedPartOf(records: SyncRecord[]): SyncRecord[] {
  const realOrigins = new Set(
    records
      .filter(({ kind, body }) => kind === 'glucoseOrigin' && (body as { type: string }).type !== 'sample')
      .map(({ id }) => id),
  );
  return records.flatMap((record) => {
    const { kind, id, stamp, body } = record;
    const originId = kind === 'glucoseOrigin' ? id : ownerOf(record)?.id;
    if (!Object.hasOwn(SHARED_PARTS, kind) || (originId !== undefined && !realOrigins.has(originId)))
      return [];
    const part = SHARED_PARTS[kind as SharedKind].parse(body);
    return { kind, id, stamp, device: 'member', deleted: false, body: part };
  });
}

const zones = new Map<string, Zone>();

/** Undefined for a name that this system does not know. */
export function knownZone(name: string | null | undefined): Zone | undefined {
  if (!name) return undefined;
  try {
    const zone = zones.get(name) ?? namedZone(name);
    zones.set(name, zone);
    return zone;
  } catch {
    return undefined;
  }
}

export const homeZoneOrUtc = (name: string | null | undefined): Zone => knownZone(name) ?? fixedZone(0);

/**
 * A device reports its zone when it has moved, or when no device has reported one. A tablet left at home thus
 * never overrules the phone that travels.
 */
export const shouldReportZone = (zone: { device: string; lastSeenHere?: string; stored?: string }): boolean =>
  zone.stored === undefined || (zone.lastSeenHere !== undefined && zone.lastSeenHere !== zone.device);
