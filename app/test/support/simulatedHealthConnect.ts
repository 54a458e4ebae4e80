const constants = jest.requireActual('react-native-health-connect/src/constants');
const { RecordingMethod } = jest.requireActual('react-native-health-connect/src/types/metadata.types');

const PAGE_SIZE = 2;

const fresh = () => ({
  sdkStatus: constants.SdkAvailabilityStatus.SDK_AVAILABLE,
  initialized: false,
  /** The record types that the member ticks at the prompt; all that are asked for, if undefined. */
  ticks: undefined,
  granted: [],
  records: { ExerciseSession: [], BloodGlucose: [] },
  activeKcal: 0,
});

/** What the simulated Health Connect holds. Tests change it. */
export const healthConnect = { ...fresh(), reset: () => Object.assign(healthConnect, fresh()) };

function checkAccess(type) {
  if (!healthConnect.initialized) throw new Error('Health Connect client is not initialized');
  if (type && !healthConnect.granted.some(({ recordType }) => recordType === type))
    throw new Error('SecurityException');
}

/** What `jest.mock('react-native-health-connect')` should return. */
export const healthConnectLibrary = {
  ...constants,
  RecordingMethod,
  getSdkStatus: async () => healthConnect.sdkStatus,
  initialize: async () => (healthConnect.initialized = true),
  openHealthConnectSettings: () => {},
  async requestPermission(asked) {
    checkAccess();
    return (healthConnect.granted = asked.filter(
      ({ recordType }) => healthConnect.ticks?.includes(recordType) ?? true,
    ));
  },
  async getGrantedPermissions() {
    checkAccess();
    return healthConnect.granted;
  },
  async readRecords(type, { timeRangeFilter, pageToken = '0' }) {
    checkAccess(type);
    const all = healthConnect.records[type].filter(
      (each) => (each.time ?? each.startTime) >= timeRangeFilter.startTime,
    );
    const end = Number(pageToken) + PAGE_SIZE;
    // The native module sends null for the last page, although its types say undefined.
    return { records: all.slice(Number(pageToken), end), pageToken: end < all.length ? String(end) : null };
  },
  async aggregateRecord({ recordType }) {
    checkAccess(recordType);
    const { activeKcal } = healthConnect;
    return { ACTIVE_CALORIES_TOTAL: { inKilocalories: activeKcal, inCalories: activeKcal * 1000 } };
  },
};
