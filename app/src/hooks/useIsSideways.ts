import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { size } from '@theme/metrics';

/** True for a phone on its side, where height is scarce. A tablet has enough either way. */
export function useIsSideways(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height && height < size.tablet;
}
