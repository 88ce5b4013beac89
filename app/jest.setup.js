// Stand-ins for the native modules. Everything above them is the code that a phone runs.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: count => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: path => `cliniccrm://${path.replace(/^\//, '')}`,
  openSettings: jest.fn(async () => undefined),
}));
jest.mock(
  'expo-notifications',
  () => require('@/__tests__/support/phoneNotifications').expoNotifications
);
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async key => void items.delete(key),
  };
});

// The preset reports no real version, and libraries then reach for APIs that are gone.
const { Platform, ReactNativeVersion } = require('react-native');

const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// Lists, transitions, toasts and queries all update on timers. Fake ones fire only while a test
// waits, inside `act`, and none outlives its test.
if (expect.getState().testPath.endsWith('.tsx')) {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
}

// Unused results would be kept on timers, which stop Jest from exiting.
const { queryClient } = require('@/services/api/queryClient');

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
beforeEach(() => queryClient.clear());
