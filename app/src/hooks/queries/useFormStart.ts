import type { Labour } from '@lahira/domain';
import { NavigationRouteContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useState } from 'react';
import { useStore } from 'zustand';
import { queryKeys } from '@api/queryKeys';
import { correctStamp, keptTimeOf, markOf } from '@clock/stamp';
import type { FormRoute, FormStart } from '@db/unsavedForms';
import { useServices } from '../useServices';

/** When she began on this screen or sheet. A form that came back after a restart keeps its start. */
export function useFormStart(caseId = ''): FormStart {
  const { clock, now } = useServices();
  const queryClient = useQueryClient();
  const route: FormRoute | undefined = useContext(NavigationRouteContext);

  const [start] = useState(() => {
    const restored = route?.params?.start;
    const labour = queryClient.getQueryData<Labour | null>(queryKeys.labour(caseId));
    return {
      begunAt: restored?.begunAt ?? now(),
      mark: restored?.mark ?? markOf(clock.state.getState()),
      begunAtVersion: labour?.outcome ? restored?.begunAtVersion : labour?.case.version,
    };
  });
  return start;
}

/** The true time at which she began, which follows a correction of the clock. */
export function useBegunAt(labour: Labour): number {
  const { clock, now } = useServices();
  const { begunAt, mark } = useFormStart(labour.case.id);
  return useStore(clock.state, (state) => {
    const { at } = correctStamp({ at: begunAt, mark }, state, now());
    return keptTimeOf(at, mark, state);
  });
}

/** A form that she began before the case was closed stays open, and saves as a late addition. */
export function useBegunBeforeClosing(labour: Labour): boolean {
  return useFormStart(labour.case.id).begunAtVersion !== undefined;
}
