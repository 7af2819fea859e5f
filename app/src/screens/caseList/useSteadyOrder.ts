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
  const isTappable = isFocused && isInFront && !isSheetOpen;
  const [shown, setShown] = useState({ order: wanted, isTappable });

  const order = isTappable && shown.isTappable ? keepingPlaces(shown.order, wanted) : wanted;
  if (order.join() !== shown.order.join() || isTappable !== shown.isTappable) {
    setShown({ order, isTappable });
  }
  return {
    order,
    isOutOfOrder: order.join() !== wanted.join(),
    sortAgain: () => setShown({ order: wanted, isTappable }),
  };
}
