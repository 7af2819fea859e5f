import { useAction, type Action } from './useAction';
import { useOverlays } from './useOverlays';

/** For a button that goes once it is tapped: a second tap must not hit what takes its place. */
export function useGuardedAction(action: () => unknown): Action<[]> {
  const { guardAgainstDoubleTap } = useOverlays();
  return useAction(async () => {
    guardAgainstDoubleTap();
    await action();
  });
}
