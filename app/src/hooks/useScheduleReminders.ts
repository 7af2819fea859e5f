import { startOfMinute } from '@lahira/domain';
import { useEffect } from 'react';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useMissingPermissions } from './queries/useReminderPermissions';
import { assessmentOf } from './useAssessment';
import { useClock } from './useClock';
import { useErrorLog } from './useErrorLog';
import { useLocale } from './useLocale';
import { useIsSheetOpen, useOverlays } from './useOverlays';
import { usePreference } from './usePreference';
import { useServices } from './useServices';

/** Plans the reminders again at start, and whenever a labour or the clock has changed. */
export function useScheduleReminders(labours?: LocalLabour[]): void {
  const { reminders } = useSession();
  const { now } = useServices();
  const errorLog = useErrorLog();
  const { showToast } = useOverlays();
  const { reminders: words } = useLocale().words;
  const { data: missingPermissions } = useMissingPermissions();
  const remindersOn = usePreference('remindersOn');
  const isEntering = useIsSheetOpen();
  const clockError = useClock('error');

  useEffect(() => {
    if (!labours) {
      return;
    }
    const cases = labours.map((labour) => ({
      caseId: labour.case.id,
      ...assessmentOf(labour, startOfMinute(now())),
    }));
    const { overdueTitle, warningTitle, body, channel } = words;
    const texts = {
      overdue: { title: overdueTitle, body, channel },
      warning: { title: warningTitle, body, channel },
    };
    reminders
      .update(remindersOn ? cases : [], { texts, missingPermissions, isEntering })
      .catch((error: unknown) => {
        errorLog.record('reminders', error);
        showToast(words.failed);
      });
  }, [
    labours,
    remindersOn,
    missingPermissions,
    isEntering,
    clockError,
    reminders,
    now,
    errorLog,
    showToast,
    words,
  ]);
}
