/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Motion is off, so that no test waits for an animation.
require('react-native').AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

// Timers of several minutes, such as the one that deletes a shared file, must not keep Jest running.
const startTimer = global.setTimeout;
global.setTimeout = (...args) => startTimer(...args).unref();
