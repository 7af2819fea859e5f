import { escortsOf } from '@lahira/domain';
import { Button } from '@components/ui/Button';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSaveHandovers } from '@hooks/queries/useSaveHandovers';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';

/** She says that she goes with a referred woman, or that she no longer does. */
export function EscortButton({ labour }: LabourProps) {
  const { escort: words } = useLocale().words;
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

  return (
    <Button
      grow
      size="sm"
      variant="neutral"
      label={isEscort ? words.end : words.start}
      onPress={toggle.run}
    />
  );
}
