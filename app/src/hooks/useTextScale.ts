import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '@theme/typography';

/** How much the phone's setting enlarges text, for a box that must grow with it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

/** Whether text is too large for a small phone's rows, so that their parts must stack or wrap. */
export function useIsLargeText(): boolean {
  return useTextScale() > 1.1;
}
