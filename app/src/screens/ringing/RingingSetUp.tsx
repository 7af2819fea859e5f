import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useMissingPermissions } from '@hooks/queries/useReminderPermissions';
import { useOverlays } from '@hooks/useOverlays';
import { useChangePreferences } from '@hooks/usePreference';
import { useServices } from '@hooks/useServices';
import type { SettingsPage } from '@services/reminderScheduler';
import { RingingSetUpSheet } from './RingingSetUpSheet';

/**
 * Asks to notify at the phone's first case, whether it was created here or synced. If the phone
 * needs more than that, it leads her through the rest once she can be interrupted.
 */
export function RingingSetUp({ canInterrupt }: { canInterrupt: boolean }) {
  const { reminders } = useServices();
  const { openSheet } = useOverlays();
  const { data: labours = [] } = useActiveLabours();
  const { refetch: readMissingPermissions } = useMissingPermissions();
  const changePreferences = useChangePreferences();
  const hasCase = labours.length > 0;

  const { mutate: ask, data: steps } = useMutation({
    async mutationFn(): Promise<SettingsPage[]> {
      await reminders.permission();
      const { data: missing = [] } = await readMissingPermissions();
      return (await reminders.hasBatterySaver()) ? [...missing, 'battery_saver'] : missing;
    },
  });
  useEffect(() => {
    if (hasCase) {
      ask();
    }
  }, [hasCase, ask]);

  const leadThrough = useEffectEvent((stepsLeft: SettingsPage[]) => {
    changePreferences({ hasSetUpRinging: true });
    if (stepsLeft.length > 0) {
      openSheet((close) => <RingingSetUpSheet steps={stepsLeft} close={close} />);
    }
  });
  useEffect(() => {
    if (hasCase && steps && canInterrupt) {
      leadThrough(steps);
    }
  }, [hasCase, steps, canInterrupt]);

  return null;
}
