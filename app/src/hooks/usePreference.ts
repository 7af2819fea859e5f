import { useStore } from 'zustand';
import { useAppContext } from '@context/AppContext';
import type { Preferences } from '@store/createPreferenceStore';
import { useOverlays } from './useOverlays';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useAppContext().preferences, (preferences: Preferences) => preferences[name]);
}

export function useChangePreferences(): (changes: Partial<Preferences>) => void {
  const { change } = useAppContext().preferences.getInitialState();
  const { showError } = useOverlays();
  return (changes) => change(changes).catch(showError);
}
