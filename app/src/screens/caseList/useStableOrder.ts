import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useIsForeground } from '@hooks/useIsForeground';
import { useIsScreenCovered } from '@hooks/useOverlays';
import { keepingPlaces } from './caseOrder';

/** A card must never move under her finger, so the list is sorted only while she cannot tap it. */
export function useStableOrder(wanted: string[]) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isCovered = useIsScreenCovered();
  const [shown, setShown] = useState(wanted);

  const order = isFocused && isForeground && !isCovered ? keepingPlaces(shown, wanted) : wanted;
  if (order.join() !== shown.join()) {
    setShown(order);
  }
  return { order, isOutOfOrder: order.join() !== wanted.join(), sortAgain: () => setShown(wanted) };
}
