import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Takes Android's back button from the navigator while the component is shown. */
export function useBackButton(onPress: () => void): void {
  const { backButton } = useServices();
  const onBack = useEffectEvent(onPress);
  useEffect(() => backButton.intercept(() => onBack()), [backButton]);
}
