import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useIsInFront } from '@hooks/useIsInFront';
import { useIsSheetOpen } from '@hooks/useOverlays';
import { keepingPlaces } from './wardOrder';

/** A card must never move under her finger, so the list is sorted only while she cannot tap it. */
export function useSteadyOrder(wanted: string[]) {
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const isSheetOpen = useIsSheetOpen();
  const [shown, setShown] = useState(wanted);

  const order = isFocused && isInFront && !isSheetOpen ? keepingPlaces(shown, wanted) : wanted;
  if (order.join() !== shown.join()) {
    setShown(order);
  }
  return { order, isOutOfOrder: order.join() !== wanted.join(), sortAgain: () => setShown(wanted) };
}
