import { openURL } from 'expo-linking';
import { NativeModules } from 'react-native';
import type {
  AnchoredQueryResults,
  AppleHealthKit,
  HealthPermission as HealthKitType,
  HealthUnit,
  HealthValue,
} from 'react-native-health';
import { MINUTE_MS, SECOND_MS } from '@metabolic/core/time/duration';
import type { HealthPermission, HealthStore } from './healthStore.types';
import { activityNameOf } from './workoutNames';

// react-native-health's entry file copies this module with Object.assign, which finds no methods under the
// New Architecture. So its module is called as it is, and only its types are imported.
const healthKit = (): AppleHealthKit | undefined => NativeModules.AppleHealthKit ?? undefined;

/** The library's types leave out the writing app, which its module gives. */
type GlucoseSample = HealthValue & { sourceId?: string };

const READ_TYPES = ['Workout', 'BloodGlucose'] as HealthKitType[];
const MEAL_TIMES = { 1: 'beforeMeal', 2: 'afterMeal' } as const;

function ask<Result>(
  call: (kit: AppleHealthKit, done: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const kit = healthKit();
    if (!kit) throw new Error('This build has no HealthKit module');
    call(kit, (cause, result) =>
      cause ? reject(new Error('HealthKit failed', { cause })) : resolve(result),
    );
  });
}

/** The library writes offsets as `-0500`, and the standard that `Date.parse` follows wants `-05:00`. */
const instantIn = (text: string): number => Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));

async function permission(): Promise<HealthPermission> {
  const isAvailable = healthKit() && (await ask<boolean>((kit, done) => kit.isAvailable(done)));
  return isAvailable ? 'undisclosed' : 'unavailable';
}

export const healthStore: HealthStore = {
  name: 'Apple Health',
  permission,

  async requestPermission() {
    if ((await permission()) === 'unavailable') return 'unavailable';
    await ask((kit, done) => kit.initHealthKit({ permissions: { read: READ_TYPES, write: [] } }, done));
    return 'undisclosed';
  },

  async workoutsSince(ms) {
    // Without an anchor this gives every workout of the period, and it is the only query that gives durations.
    const { data } = await ask<AnchoredQueryResults>((kit, done) =>
      kit.getAnchoredWorkouts({ startDate: new Date(ms).toISOString() }, done),
    );
    return data.map(({ id, activityName, start, duration, calories }) => ({
      externalId: id,
      activity: activityNameOf(activityName),
      startMs: instantIn(start),
      minutes: (duration * SECOND_MS) / MINUTE_MS,
      kcal: calories || undefined,
    }));
  },

  async glucoseSince(ms) {
    // The unit would otherwise be mmol/L.
    const options = { startDate: new Date(ms).toISOString(), unit: 'mgPerdL' as HealthUnit, ascending: true };
    const samples = await ask<GlucoseSample[]>((kit, done) => kit.getBloodGlucoseSamples(options, done));
    return samples.map(({ id, startDate, value, metadata, sourceId }) => {
      const tag = metadata?.HKBloodGlucoseMealTime && MEAL_TIMES[metadata.HKBloodGlucoseMealTime];
      return {
        externalId: id ?? startDate,
        atMs: instantIn(startDate),
        mgdl: value,
        fromMeter: metadata?.HKWasUserEntered || tag ? true : undefined,
        writer: sourceId,
        tag: tag || undefined,
      };
    });
  },

  // An app's own page in Settings does not list its health permissions; the Health app does.
  openSettings: async () => void (await openURL('x-apple-health://')),
};
