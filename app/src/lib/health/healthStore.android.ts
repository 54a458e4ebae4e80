import {
  ExerciseType,
  RecordingMethod,
  RelationToMeal,
  SdkAvailabilityStatus,
  SpecimenSource,
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  type RecordResult,
} from 'react-native-health-connect';
import type { HealthGlucose } from '@metabolic/core/health/healthGlucose';
import type { HealthWorkout } from '@metabolic/core/health/healthWorkouts';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import type { HealthPermission, HealthStore } from './healthStore.types';
import { activityNameOf } from './workoutNames';

const READ_TYPES = [
  'ExerciseSession',
  'ActiveCaloriesBurned',
  'BloodGlucose',
  'BackgroundAccessPermission',
] as const;

const EXERCISE_NAMES = new Map<number, string>(
  Object.entries(ExerciseType).map(([name, type]) => [type, name]),
);

const TAGS: Record<number, HealthGlucose['tag']> = {
  [RelationToMeal.FASTING]: 'fasting',
  [RelationToMeal.BEFORE_MEAL]: 'beforeMeal',
  [RelationToMeal.AFTER_MEAL]: 'afterMeal',
};

/** Every other call fails until the client is initialized, which a background start must do too. */
const isReady = async (): Promise<boolean> =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());

/** The member can allow each type on its own, and take it back at any time. */
async function allowedTypes(): Promise<string[]> {
  const granted = (await isReady()) ? await getGrantedPermissions() : [];
  return granted.filter(({ accessType }) => accessType === 'read').map(({ recordType }) => recordType);
}

async function permission(): Promise<HealthPermission> {
  if (!(await isReady())) return 'unavailable';
  const allowed = await allowedTypes();
  return allowed.includes('ExerciseSession') || allowed.includes('BloodGlucose') ? 'granted' : 'denied';
}

async function recordsSince<Type extends 'ExerciseSession' | 'BloodGlucose'>(
  type: Type,
  ms: number,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = { operator: 'after', startTime: new Date(ms).toISOString() } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, { timeRangeFilter, ...(pageToken && { pageToken }) });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** A session holds no energy of its own. Health Connect sums it over the time, counting overlapping apps once. */
async function activeKcal({
  startTime,
  endTime,
}: RecordResult<'ExerciseSession'>): Promise<number | undefined> {
  const total = await aggregateRecord({
    recordType: 'ActiveCaloriesBurned',
    timeRangeFilter: { operator: 'between', startTime, endTime },
  });
  return total.ACTIVE_CALORIES_TOTAL.inKilocalories || undefined;
}

function isFromMeter(specimenSource: number, recordingMethod?: RecordingMethod): boolean | undefined {
  if (specimenSource === SpecimenSource.INTERSTITIAL_FLUID) return false;
  const isManual = recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;
  return specimenSource === SpecimenSource.CAPILLARY_BLOOD || isManual ? true : undefined;
}

export const healthStore: HealthStore = {
  name: 'Health Connect',
  permission,

  async requestPermission() {
    if (await isReady())
      await requestPermission(READ_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
    return permission();
  },

  async workoutsSince(ms) {
    const allowed = await allowedTypes();
    if (!allowed.includes('ExerciseSession')) return [];
    const workouts: HealthWorkout[] = [];
    for (const session of await recordsSince('ExerciseSession', ms)) {
      const startMs = Date.parse(session.startTime);
      workouts.push({
        externalId: session.metadata?.id ?? session.startTime,
        activity: activityNameOf(EXERCISE_NAMES.get(session.exerciseType) ?? 'OTHER_WORKOUT'),
        startMs,
        minutes: (Date.parse(session.endTime) - startMs) / MINUTE_MS,
        kcal: allowed.includes('ActiveCaloriesBurned') ? await activeKcal(session) : undefined,
      });
    }
    return workouts;
  },

  async glucoseSince(ms) {
    if (!(await allowedTypes()).includes('BloodGlucose')) return [];
    return (await recordsSince('BloodGlucose', ms)).map(
      ({ time, level, specimenSource, relationToMeal, metadata }) => ({
        externalId: metadata?.id ?? time,
        atMs: Date.parse(time),
        mgdl: level.inMilligramsPerDeciliter,
        fromMeter: isFromMeter(specimenSource, metadata?.recordingMethod),
        writer: metadata?.dataOrigin,
        tag: TAGS[relationToMeal],
      }),
    );
  },

  openSettings: async () => openHealthConnectSettings(),
};
