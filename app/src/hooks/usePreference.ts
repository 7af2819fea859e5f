import { useStore } from 'zustand';
import { usePhone } from '@context/PhoneContext';
import type { Preferences } from '@store/createPreferenceStore';
import { useOverlays } from './useOverlays';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(usePhone().preferences, (preferences: Preferences) => preferences[name]);
}

export function useChangePreferences(): (changes: Partial<Preferences>) => void {
  const { change } = usePhone().preferences.getInitialState();
  const { showFailure } = useOverlays();
  return (changes) => change(changes).catch(showFailure);
}
