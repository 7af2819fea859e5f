import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import type { RingObstacle } from '@services/reminderScheduler';
import { useIsInFront } from '../useIsInFront';
import { useServices } from '../useServices';

/** Asked again whenever she comes back, perhaps from the phone's settings. */
export function useRingObstacles() {
  const { reminders } = useServices();
  return useQuery({
    queryKey: queryKeys.ringObstacles,
    queryFn: () => reminders.obstacles(),
    enabled: useIsInFront(),
    staleTime: 0,
  });
}

export function useLiftRingObstacles() {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (lift: () => Promise<unknown>) => lift(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.ringObstacles }),
  });
  return {
    askPermission: () => mutate(() => reminders.permission()),
    lift: (obstacle: RingObstacle) =>
      mutate(async () => {
        if (obstacle !== 'permission' || (await reminders.permission()) === 'denied') {
          await reminders.openSettings(obstacle);
        }
      }),
  };
}
