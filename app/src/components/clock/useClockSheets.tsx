import { useEffect, useEffectEvent, useRef } from 'react';
import { useMovedEntries } from '@hooks/queries/useMovedEntries';
import { useClock } from '@hooks/useClock';
import { useIsSheetOpen, useOverlays } from '@hooks/useOverlays';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { MovedTimesSheet } from './MovedTimesSheet';
import { TimeQuestionSheet } from './TimeQuestionSheet';

export function useClockSheets() {
  const { openSheet } = useOverlays();
  return {
    askTime: () => openSheet((close) => <TimeQuestionSheet onClose={close} />),
    showMovedTimes: () => openSheet((close) => <MovedTimesSheet onClose={close} />),
  };
}

/** Opens a sheet once each time that it becomes needed, after she has finished with any other. */
function useOpenOnce(isNeeded: boolean, openSheet: () => void): void {
  const isBusy = useIsSheetOpen();
  const hasOpened = useRef(false);
  const open = useEffectEvent(openSheet);
  useEffect(() => {
    if (!isNeeded) {
      hasOpened.current = false;
    } else if (!isBusy && !hasOpened.current) {
      hasOpened.current = true;
      open();
    }
  }, [isNeeded, isBusy]);
}

/** Asks her the time when the server cannot be asked, and shows what a wrong clock stamped. */
export function useClockPrompts(): void {
  const { askTime, showMovedTimes } = useClockSheets();
  const isDoubted = useClock('trust') === 'doubted';
  const isOnline = useSyncStatus('isOnline');
  const hasSyncFailed = useSyncStatus('failure') !== undefined;
  const { entries } = useMovedEntries();
  useOpenOnce(isDoubted && (!isOnline || hasSyncFailed), askTime);
  useOpenOnce(!isDoubted && entries.length > 0, showMovedTimes);
}
