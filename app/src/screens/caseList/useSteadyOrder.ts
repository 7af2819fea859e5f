import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useIsInFront } from '@hooks/useIsInFront';
import { useIsScreenCovered } from '@hooks/useOverlays';
import { keepingPlaces } from './wardOrder';

/** A card must never move under her finger, so the list is sorted only while she cannot tap it. */
export function useSteadyOrder(wanted: string[]) {
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const isCovered = useIsScreenCovered();
  const [shown, setShown] = useState(wanted);

  const order = isFocused && isInFront && !isCovered ? keepingPlaces(shown, wanted) : wanted;
  if (order.join() !== shown.join()) {
    setShown(order);
  }
  return { order, isOutOfOrder: order.join() !== wanted.join(), sortAgain: () => setShown(wanted) };
}
