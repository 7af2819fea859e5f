import {
  answerableFor,
  escortsOf,
  hasPatientOnWard,
  responsibilityOf,
  type Labour,
} from '@lahira/domain';
import { useMemo, useState } from 'react';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { assessmentOf } from '@hooks/useAssessment';
import { useNow } from '@hooks/useNow';
import type { CaseFilter } from '../handover/DutyBar';
import { inSections } from './caseOrder';
import { listingOf, type CaseSection } from './caseSections';
import { useStableOrder } from './useStableOrder';

export interface ListedLabour {
  labour: LocalLabour;
  section: CaseSection;
}

function assessWard(labours: LocalLabour[], now: number, userId: string) {
  const assessed = labours.map((labour) => ({
    caseId: labour.case.id,
    labour,
    ...listingOf(labour, assessmentOf(labour, now), userId),
  }));
  const inCare = assessed.filter(
    ({ section, labour }) => section !== 'left' || hasPatientOnWard(labour),
  );
  return {
    sorted: inSections(assessed),
    wardAssessments: inCare.map(({ assessment }) => assessment),
    womenCount: assessed.filter(({ section }) => section !== 'left').length,
  };
}

/** Which of the active labours Case List shows, in which part and in what order. */
export function useListedLabours(labours: LocalLabour[]) {
  const now = useNow();
  const { me, members } = useColleagues();
  const [filter, setFilter] = useState<CaseFilter>('everyone');
  const { sorted, wardAssessments, womenCount } = useMemo(
    () => assessWard(labours, now, me.id),
    [labours, now, me.id],
  );
  const { order, isOutOfOrder, sortAgain } = useStableOrder(sorted);

  function isMine(labour: Labour): boolean {
    const { offer } = responsibilityOf(labour);
    return [...answerableFor(labour, members), ...escortsOf(labour), offer?.offeredTo].includes(
      me.id,
    );
  }
  const shown = filter === 'mine' ? labours.filter(isMine) : labours;
  const shownById = new Map(shown.map((labour) => [labour.case.id, labour]));
  const rows = order.flatMap(({ caseId, section }): ListedLabour[] => {
    const labour = shownById.get(caseId);
    return labour ? [{ labour, section }] : [];
  });

  return { rows, wardAssessments, womenCount, filter, setFilter, isOutOfOrder, sortAgain };
}
