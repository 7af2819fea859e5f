import { NativeModules, Platform } from 'react-native';

jest.unmock('react-native/Libraries/Vibration/Vibration');
jest.unmock('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo');

let buzzes = [];
const speak = jest.fn();

NativeModules.Vibration = {
  vibrate: (length) => buzzes.push(length),
  vibrateByPattern(pattern) {
    if (Platform.OS === 'ios') {
      throw new Error('Vibration.vibrateByPattern does not have an iOS implementation');
    }
    buzzes.push(...pattern.filter((_length, index) => index % 2 === 1));
  },
};
NativeModules.AccessibilityManager = { announceForAccessibilityWithOptions: speak };
const { phoneFeedback } = require('./phoneFeedback');

jest.useFakeTimers();

function buzzesOf(kind, platform) {
  buzzes = [];
  Platform.OS = platform;
  phoneFeedback.buzz(kind);
  jest.runAllTimers();
  return buzzes;
}

it.each(['android', 'ios'])('buzzes once for a save on %s', (platform) => {
  expect(buzzesOf('saved', platform)).toHaveLength(1);
});

it.each(['android', 'ios'])('buzzes three times for a warning on %s', (platform) => {
  expect(buzzesOf('warning', platform)).toHaveLength(3);
});

it('lets VoiceOver finish its sentence before an announcement', () => {
  Platform.OS = 'ios';

  phoneFeedback.announce('New warning');

  expect(speak).toHaveBeenCalledWith('New warning', { queue: true });
});
