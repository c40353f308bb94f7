// Stand-ins for the modules that need a phone. Where a library ships its own, that is the one used.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-notifications', () => {
  const system = { permission: { granted: false, canAskAgain: true }, allows: true, scheduled: [] };
  return {
    system,
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: jest.fn(async () => null),
    setNotificationHandler: (handler) => void (system.handler = handler),
    getPermissionsAsync: async () => system.permission,
    requestPermissionsAsync: async () => (system.permission = { granted: system.allows, canAskAgain: false }),
    scheduleNotificationAsync: async (request) => String(system.scheduled.push(request)),
    cancelAllScheduledNotificationsAsync: async () => void system.scheduled.splice(0),
  };
});

// The stock stand-in gives zeros, and every id would be the same.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    values,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

// Expo's fetch is native code, so Node's takes its place.
Object.defineProperty(globalThis, 'fetch', {
  value: jest.requireActual('node:vm').runInThisContext('fetch'),
  writable: true,
  configurable: true,
});
