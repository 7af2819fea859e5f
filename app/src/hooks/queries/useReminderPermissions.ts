import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import type { ReminderPermission } from '@services/reminderScheduler';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

/** Read again whenever the app returns to the foreground, perhaps from the phone's settings. */
export function useMissingPermissions() {
  const { reminders } = useServices();
  return useQuery({
    queryKey: queryKeys.missingPermissions,
    queryFn: () => reminders.missingPermissions(),
    enabled: useIsForeground(),
    staleTime: 0,
  });
}

export function useRequestPermission() {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (request: () => Promise<unknown>) => request(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.missingPermissions }),
  });

  async function askOrOpenSettings(permission: ReminderPermission): Promise<void> {
    // Only notifications have a system dialog. Exact alarms are switched on in the settings.
    if (permission === 'notifications' && (await reminders.permission()) === 'granted') {
      return;
    }
    await reminders.openSettings(permission);
  }

  return {
    askPermission: () => mutate(() => reminders.permission()),
    askOrOpenSettings: (permission: ReminderPermission) =>
      mutate(() => askOrOpenSettings(permission)),
  };
}
