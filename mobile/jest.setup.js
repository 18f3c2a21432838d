// These mocks are the ones that their libraries publish.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// The published mock has a 24-hour clock. Tests expect the default of its locale, en-US.
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));

// The elements of the avatars' drawings are slow to render. A test that counts views unmocks this.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-svg'),
  SvgXml: 'SvgXml',
}));

// Screen tests need not wait for this delay, which has its own test.
jest.mock('./src/components/deferred/DelayedMount', () => ({
  DelayedMount: ({ children }) => children,
}));

// React Native has these globals, but its Jest preset does not.
global.requestIdleCallback = jest.fn();
global.cancelIdleCallback = jest.fn();

// Reanimated initializes in a real timer that its import starts. A test on fake timers would
// otherwise race that timer.
const setRealTimeout = setTimeout;
beforeAll(() => new Promise(resolve => setRealTimeout(resolve, 0)));

// React's development build reads the clock for each component and captures a stack for each
// element. The preset's clock is a mock that retains every call, and Jest captures 100 frames.
performance.now = Date.now;
Error.stackTraceLimit = 25;
