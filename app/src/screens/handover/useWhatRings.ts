import { patientOfDue, patientsRingingFor } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useDuty } from '@hooks/queries/useDuty';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { describeDue } from '@text/describeDue';
import { joinParts } from '@utils/joinParts';

/** Tells a midwife whom a referred woman has left behind what still rings for her. */
export function useWhatRings(labour: LocalLabour): string {
  const locale = useLocale();
  const { escort } = locale.words;
  const now = useNow();
  const { me, members } = useColleagues();
  const { isOnDuty } = useDuty(useActiveLabours().data ?? []);
  const patients = patientsRingingFor(isOnDuty ? [me.id] : [], labour, members);
  const babysNext = useAssessment(labour).due.find((due) => patients.includes(patientOfDue(due)));

  if (babysNext) {
    return joinParts([escort.babyOnly, describeDue(babysNext, labour.case, now, locale)]);
  }
  return escort.silent;
}
