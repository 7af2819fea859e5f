import { handoverNotesOf } from '@lahira/domain';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { HandoverNote } from './HandoverNote';
import { useOpenResponsibility } from './useOpenResponsibility';

/** One line of it above the chart, which has no more room. A tap shows every note whole. */
export function LatestHandoverNote({ labour }: LabourProps) {
  const openResponsibility = useOpenResponsibility();
  const [latest] = handoverNotesOf(labour);
  if (!latest || labour.outcome) {
    return null;
  }
  return (
    <Touchable onPress={() => openResponsibility(labour.case.id)}>
      <HandoverNote handover={latest} numberOfLines={1} />
    </Touchable>
  );
}
