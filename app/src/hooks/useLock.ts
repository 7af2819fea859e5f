import { useStore } from 'zustand';
import { useAppContext } from '@context/AppContext';
import { useAuth } from '@hooks/useAuth';
import { isShared } from '@session/roster';
import type { LockPrompt, LockState } from '@store/createLockStore';

export function useLock(): LockState {
  return useStore(useAppContext().lock);
}

/** What the lock screen asks for. Undefined while it is not shown. */
export function useLockPrompt(): LockPrompt | undefined {
  const { prompt, isLocked, hasPin } = useLock();
  const auth = useAuth();
  if (prompt || !auth.credentials) {
    return prompt;
  }
  const { email } = auth.credentials;
  if (isLocked) {
    return { asks: 'pin', email };
  }
  return auth.session && isShared(auth) && !hasPin(email) ? { asks: 'new_pin', email } : undefined;
}

/** Also true while she is away, so that no patient shows before the app has locked on her return. */
export function useIsBehindLock(): boolean {
  const { awaySince } = useLock();
  return useLockPrompt() !== undefined || awaySince !== undefined;
}
