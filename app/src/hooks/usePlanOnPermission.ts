import { useEffect } from 'react';
import { useSession } from '@context/SessionContext';
import { useMissingPermissions } from './queries/useReminderPermissions';
import { useAuth } from './useAuth';

/** An alarm that was set without a permission stays silent, so each workplace sets its own again. */
export function usePlanOnPermission(): void {
  const session = useSession();
  const { otherWorkplaces } = useAuth();
  const { data: missingPermissions } = useMissingPermissions();

  useEffect(() => {
    [session, ...otherWorkplaces].forEach(({ reminders }) => reminders.plan());
  }, [missingPermissions, session, otherWorkplaces]);
}
