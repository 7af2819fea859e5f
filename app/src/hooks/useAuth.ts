import { useStore } from 'zustand';
import { useAppContext } from '@context/AppContext';
import type { AuthState } from '@store/authState';

export function useAuth(): AuthState {
  return useStore(useAppContext().auth);
}
