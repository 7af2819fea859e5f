import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
}
