/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Motion is off, so that no test waits for an animation.
require('react-native').AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
