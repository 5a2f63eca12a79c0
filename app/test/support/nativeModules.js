// Mocks of the native modules alone, so that the real files in src/device can run.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { serverUrl: 'set by the test', hasAndroidMapsKey: true } } },
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after the first unlock',
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
  };
});

jest.mock('expo-audio', () => {
  const player = { seekTo: jest.fn(), play: jest.fn(), pause: jest.fn() };
  return { setAudioModeAsync: jest.fn(), createAudioPlayer: () => player };
});

jest.mock('expo-linking', () => ({
  getInitialURL: async () => 'paddlehatch://l/K7M2QX',
  addEventListener: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de', regionCode: null }, { languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));
jest.mock('expo-battery', () => ({ getBatteryLevelAsync: async () => -1 }));
jest.mock('expo-speech', () => ({ speak: (_text, { onDone }) => onDone(), stop: jest.fn() }));
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async (options) => ({ uri: 'file:///small.jpg', ...options }) };
  const edit = { resize: jest.fn(), renderAsync: async () => image };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => edit } };
});

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
