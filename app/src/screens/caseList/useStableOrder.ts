import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useIsForeground } from '@hooks/useIsForeground';
import { useIsScreenCovered } from '@hooks/useOverlays';
import { appendNewCases } from './caseOrder';

/** Sorts only while the list cannot be tapped, so that a tap never lands on a card that just moved. */
export function useStableOrder(sorted: string[]) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isCovered = useIsScreenCovered();
  const [shown, setShown] = useState(sorted);

  const canBeTapped = isFocused && isForeground && !isCovered;
  const order = canBeTapped ? appendNewCases(shown, sorted) : sorted;
  if (order.join() !== shown.join()) {
    setShown(order);
  }
  return { order, isOutOfOrder: order.join() !== sorted.join(), sortAgain: () => setShown(sorted) };
}
