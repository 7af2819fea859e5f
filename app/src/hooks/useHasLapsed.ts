import { useStore } from 'zustand';
import { useSession } from '@context/SessionContext';

/** She must sign in again. Sync may still succeed, under a colleague's session. */
export function useHasLapsed(): boolean {
  const { senders, client } = useSession();
  return useStore(senders.lapsed, ({ clients }) => clients.includes(client));
}
