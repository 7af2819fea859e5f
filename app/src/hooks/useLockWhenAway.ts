import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppContext } from '@context/AppContext';

export function useLockWhenAway(): void {
  const { auth, lock } = useAppContext();

  useEffect(() => {
    const { hasPin, goAway, comeBack } = lock.getState();
    // The screens can be made anew after she has come back.
    if (AppState.currentState !== 'background') {
      comeBack();
    }
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        comeBack();
      } else if (state === 'background' && hasPin(auth.getState().credentials?.email)) {
        goAway();
      }
    });
    return () => subscription.remove();
  }, [auth, lock]);
}
