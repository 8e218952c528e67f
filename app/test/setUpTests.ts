import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these APIs, so app code or a library that needs one fails here too.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'DisplayNames',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');
Reflect.deleteProperty(Array, 'fromAsync');

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

jest.spyOn(console, 'error').mockImplementation();
jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => {
  // Real queries settle outside `act`, as on a device. Tests wait for results with `findBy`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const errors = jest.mocked(console.error).mock.calls.map((call) => format(...call));
  jest.useRealTimers();
  // The presets' mocks would retain the arguments of every call.
  jest.clearAllMocks();
  expect(errors).toEqual([]);
});
