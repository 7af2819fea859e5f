import { isRoutineReading } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useServices } from '@hooks/useServices';
import type { InputValues } from '@observations/inputs';
import { checkDraft, draftOf } from '../entryDraft';
import type { Step } from '../steps';
import { verdictOnTime } from '../questions/useConfirmTime';
import { endedByBirthAt, isBeforeOwnBirth, isDatedBy } from '../questions/useTimeBeforeBirth';

/** Whether these values make a normal reading, with nothing to ask about it or its time. */
export function useIsRoutine(labour: LocalLabour) {
  const { now } = useServices();
  const { me } = useColleagues();
  const { milestones } = useAssessment(labour);

  return (step: Step, values: InputValues, chosenTime?: number): boolean => {
    const birthAt = endedByBirthAt(step, labour, milestones.lastBirthAt);
    const time = chosenTime ?? now();
    const { entry } = checkDraft(draftOf(step, values, time), labour.case.id);
    return (
      entry?.entity === 'observation' &&
      (birthAt === undefined || isDatedBy(birthAt, chosenTime)) &&
      !isBeforeOwnBirth(step, labour, time) &&
      verdictOnTime(time, labour, now()) === 'fine' &&
      isRoutineReading(entry.record, me.id, labour, now())
    );
  };
}
