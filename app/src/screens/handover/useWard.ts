import {
  compareText,
  hasLostHerMidwife,
  hasPatientOnWard,
  offereeOf,
  responsibilityOf,
} from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';

/** How the women on the ward stand to the member in front. Each list is in order of arrival. */
export function useWard(labours: LocalLabour[]) {
  const { me, members } = useColleagues();
  const onWard = labours
    .filter(hasPatientOnWard)
    .sort((a, b) => compareText(a.case.admittedAt, b.case.admittedAt));

  return {
    mine: onWard.filter((labour) => responsibilityOf(labour).midwifeId === me.id),
    offeredToMe: onWard.filter((labour) => offereeOf(labour) === me.id),
    withoutMidwife: onWard.filter((labour) => hasLostHerMidwife(labour, members)),
  };
}
