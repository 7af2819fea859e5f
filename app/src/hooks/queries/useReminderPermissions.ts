import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import type { SettingsPage } from '@services/reminderScheduler';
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

export function useHasBatterySaver() {
  const { reminders } = useServices();
  return useQuery({
    queryKey: queryKeys.hasBatterySaver,
    queryFn: () => reminders.hasBatterySaver(),
  });
}

/** Gives a function that shows the system's question, or else opens that page of the phone's settings. */
export function useAskOrOpenSettings(): (page: SettingsPage) => void {
  const { reminders } = useServices();
  const queryClient = useQueryClient();

  async function askOrOpenSettings(page: SettingsPage): Promise<void> {
    // Only notifications have a system dialog.
    if (page === 'notifications' && (await reminders.permission()) === 'granted') {
      return;
    }
    await reminders.openSettings(page);
  }

  return useMutation({
    mutationFn: askOrOpenSettings,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.missingPermissions }),
  }).mutate;
}
