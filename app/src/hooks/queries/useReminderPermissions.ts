import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import type { ReminderPermission } from '@services/reminderScheduler';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

/** Asked again whenever she comes back, perhaps from the phone's settings. */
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
    mutationFn: (lift: () => Promise<unknown>) => lift(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.missingPermissions }),
  });
  return {
    askPermission: () => mutate(() => reminders.permission()),
    lift: (permission: ReminderPermission) =>
      mutate(async () => {
        if (permission !== 'permission' || (await reminders.permission()) === 'denied') {
          await reminders.openSettings(permission);
        }
      }),
  };
}
