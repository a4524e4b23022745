/** Puts the doubles in place of the native modules, and gives each test a fresh phone. */
import { AccessibilityInfo } from 'react-native';

import { phone } from './phone';
import { loadEngine } from './sqlite';
import { screenReader } from './system';
import { installTimeZone } from './timeZone';

jest.mock('expo-audio', () => require('./audio'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./fileSystem'));
jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-haptics', () => require('./system'));
jest.mock('expo-keep-awake', () => require('./system'));
jest.mock('expo-crypto', () => require('./system'));
jest.mock('@react-native-async-storage/async-storage', () => require('./keyValue'));
jest.mock('@react-native-community/netinfo', () => require('./netInfo'));
jest.mock('react-native/Libraries/AppState/AppState', () => ({ default: require('./system').AppState }));
jest.mock('react-native/Libraries/Vibration/Vibration', () => ({ default: require('./system').Vibration }));

// What screens need in order to render.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hideAsync: jest.fn(async () => {}),
  hide: jest.fn(),
  setOptions: jest.fn(),
}));

jest
  .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
  .mockImplementation((text) => void screenReader.said.push(text));

// Tests look for these failures on the screen, so their entries in the log would only hide other warnings.
const { warn } = console;
console.warn = (...parts) => void (parts[0] === 'Shown to the singer:' || warn(...parts));

/** A Wednesday morning, local time. */
const START = new Date(2027, 2, 10, 9, 0);

beforeAll(loadEngine);

beforeEach(async () => {
  // React schedules its own work with these, and a kill must not drop it.
  jest.useFakeTimers({
    now: START,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  installTimeZone();
  await phone.reset();
  jest.setSystemTime(START);
});

afterAll(() => jest.useRealTimers());
