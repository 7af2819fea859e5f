import { isSameValue } from '@lahira/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useIsForeground } from '@hooks/useIsForeground';
import { useIsBehindOverlay } from '@hooks/useOverlays';
import { appendNewCases, type ListedCase } from './caseOrder';

/** Sorts only while the list cannot be tapped, so that a tap never lands on a card that just moved. */
export function useStableOrder(sorted: ListedCase[]) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isBehindOverlay = useIsBehindOverlay();
  const [shown, setShown] = useState(sorted);

  const canBeTapped = isFocused && isForeground && !isBehindOverlay;
  const order = canBeTapped ? appendNewCases(shown, sorted) : sorted;
  if (!isSameValue(order, shown)) {
    setShown(order);
  }
  return { order, isOutOfOrder: !isSameValue(order, sorted), sortAgain: () => setShown(sorted) };
}
