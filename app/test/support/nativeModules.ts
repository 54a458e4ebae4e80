jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  SafeAreaListener: ({ children }) => children,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Metro compiles the theme, so under Jest every colour is one grey.
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#808080') : '#808080'),
}));

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  getRandomBytes: require('node:crypto').randomBytes,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB', measurementSystem: 'uk' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/London' }],
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

// These tests run with no server, as a phone does with no signal.
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('@/services/serverUrl', () => ({ serverUrl: () => 'http://127.0.0.1:9' }));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-fetch', () => ({
  ...jest.requireActual('expo-background-fetch/src/BackgroundFetch.types'),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-ble-plx', () => require('./simulatedSensor').bleLibrary);
jest.mock('react-native-health-connect', () => require('./simulatedHealthConnect').healthConnectLibrary);
jest.mock('expo-notifications', () => require('./notificationCentre'));

// Android's picker looks for its native dialogs on import.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
