import { useStore } from 'zustand';
import { usePhone } from '@context/PhoneContext';
import type { Session } from '@session/createSessionStore';

export function useSession(): Session {
  return useStore(usePhone().session);
}
