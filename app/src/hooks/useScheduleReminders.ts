import { startOfMinute } from '@lahira/domain';
import { useEffect, useMemo } from 'react';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useMissingPermissions } from './queries/useReminderPermissions';
import { assessmentOf } from './useAssessment';
import { useErrorLog } from './useErrorLog';
import { useLocale } from './useLocale';
import { useIsSheetOpen, useOverlays } from './useOverlays';
import { usePreference } from './usePreference';
import { useServices } from './useServices';

/** Plans the reminders again at start, and whenever a save or a sync has changed a labour. */
export function useScheduleReminders(labours?: LocalLabour[]): void {
  const { reminders } = useSession();
  const { now } = useServices();
  const errorLog = useErrorLog();
  const { showToast } = useOverlays();
  const { reminders: words } = useLocale().words;
  const missingPermissions = useMissingPermissions().data?.join() ?? '';
  const remindersOn = usePreference('remindersOn');
  const isEntering = useIsSheetOpen();

  // An alarm set while an obstacle stood is silent or inexact, so lifting one sets them all again.
  const setUp = useMemo(() => {
    const { overdueTitle, warningTitle, body, channel } = words;
    return {
      overdue: { title: overdueTitle, body, channel },
      warning: { title: warningTitle, body, channel },
      missingPermissions,
    };
  }, [words, missingPermissions]);

  useEffect(() => {
    if (labours) {
      const watched = labours.map((labour) => ({
        caseId: labour.case.id,
        ...assessmentOf(labour, startOfMinute(now())),
      }));
      reminders.update(remindersOn ? watched : [], setUp, isEntering).catch((error: unknown) => {
        errorLog.record('reminders', error);
        showToast(words.failed);
      });
    }
  }, [labours, remindersOn, setUp, isEntering, reminders, now, errorLog, showToast, words]);
}
