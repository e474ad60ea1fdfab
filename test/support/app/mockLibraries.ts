/** The libraries whose native side jest-expo does not mock, or mocks without the behaviour that tests observe. */

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// FlashList's own jestSetup.js mocks these measurements too, but it also replaces FlashList with an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 1500 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 1500 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: jest.fn(async () => clipboardText),
    hasStringAsync: jest.fn(async () => clipboardText !== ''),
    setStringAsync: jest.fn(async (text: string) => {
      clipboardText = text;
      return true;
    }),
  };
});
