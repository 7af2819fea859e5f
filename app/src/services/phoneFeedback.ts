import { AccessibilityInfo, Platform, Vibration } from 'react-native';
import type { Buzz, Feedback } from './feedback';

/** Milliseconds of pause and of buzz, in turn. */
const ANDROID_PATTERNS: Record<Buzz, number[]> = {
  saved: [0, 40],
  warning: [0, 250, 120, 250, 120, 250],
};

/** iOS fixes the length of a buzz, so these are only the milliseconds before each one. */
const IOS_PATTERNS: Record<Buzz, number[]> = { saved: [0], warning: [0, 600, 600] };

export const phoneFeedback: Feedback = {
  buzz(kind) {
    const patterns = Platform.OS === 'ios' ? IOS_PATTERNS : ANDROID_PATTERNS;
    Vibration.vibrate(patterns[kind]);
  },
  announce(message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },
};
