import { escortsOf, hasLeftWithout, type Labour } from '@lahira/domain';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSaveHandovers } from '@hooks/queries/useSaveHandovers';
import { useAction } from '@hooks/useAction';
import { useOverlays } from '@hooks/useOverlays';

/** Whether the member in front goes with a referred woman, and how she changes that. */
export function useEscort(labour: Labour) {
  const { me } = useColleagues();
  const { guardAgainstDoubleTap } = useOverlays();
  const saveHandovers = useSaveHandovers();
  const isEscort = escortsOf(labour).includes(me.id);

  const toggle = useAction(async () => {
    await saveHandovers([
      { caseId: labour.case.id, step: isEscort ? 'escort_ended' : 'escort_started' },
    ]);
    guardAgainstDoubleTap();
  });

  return { isEscort, hasLeftWithoutMe: hasLeftWithout(me.id, labour), toggle: toggle.run };
}
