import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppContext } from '@context/AppContext';
import { readLabourOutline } from '@db/readLabour';
import { useLocale } from '@hooks/useLocale';
import { useIsBehindLock } from '@hooks/useLock';
import { useIsSheetOpen, useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import { TEST_REMINDER } from '@reminders/planReminders';
import type { Workplace } from '@session/openWorkplace';
import { showCase, type Navigation } from './showCase';

/** The case of a tapped reminder. It is kept above the navigator, which a change of workplace replaces. */
export interface TappedCase {
  caseId?: string;
  setCaseId(caseId?: string): void;
}

export function useTappedCase(): TappedCase {
  const { reminders } = useServices();
  const [caseId, setCaseId] = useState<string>();
  useEffect(() => reminders.watchTaps(setCaseId), [reminders]);
  return { caseId: caseId === TEST_REMINDER ? undefined : caseId, setCaseId };
}

async function findFacilityId(
  caseId: string,
  workplaces: Workplace[],
): Promise<string | undefined> {
  for (const { db, facility } of workplaces) {
    if (await readLabourOutline(db, caseId)) {
      return facility.getState().id;
    }
  }
  return undefined;
}

/** A form with typed text asks before it closes. Gives false if she goes on with it instead. */
async function closeScreens(navigation: Navigation): Promise<boolean> {
  const isAtTabs = () => navigation.getRootState()?.routes.length === 1;
  if (!isAtTabs()) {
    await new Promise<void>((resolve) => {
      const stopListening = navigation.addListener('state', () => {
        stopListening();
        resolve();
      });
      navigation.dispatch(StackActions.popToTop());
    });
  }
  return isAtTabs();
}

/** Opens the case, at her other workplace if it is there. */
export function useOpenTappedCase(navigation: Navigation, tapped?: TappedCase): void {
  const { auth } = useAppContext();
  const { people } = useLocale().words;
  const { showToast, showError } = useOverlays();
  const isBehindLock = useIsBehindLock();
  // It waits for an open sheet too, which would otherwise cover another case's chart.
  const caseToOpen = useIsSheetOpen() || isBehindLock ? undefined : tapped?.caseId;

  const open = useEffectEvent(async (caseId: string) => {
    tapped?.setCaseId(undefined);
    const { otherWorkplaces, credentials, signIns, changeWorkplace } = auth.getState();
    const facilityId = await findFacilityId(caseId, otherWorkplaces);
    const there = signIns.filter(({ facility }) => facility.id === facilityId);
    const own = there.find(({ email }) => email === credentials?.email);
    const [anyone] = there;
    if (!anyone) {
      showCase(navigation, caseId);
    } else if (!own) {
      showToast(people.colleaguesReminder(anyone.user.name, anyone.facility.name));
    } else if (await closeScreens(navigation)) {
      await changeWorkplace(own.facility.id);
      tapped?.setCaseId(caseId);
    }
  });

  useEffect(() => {
    if (caseToOpen !== undefined) {
      open(caseToOpen).catch(showError);
    }
  }, [caseToOpen, showError]);
}
