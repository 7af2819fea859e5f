import { answerableFor, escortsOf, responsibilityOf, type Labour } from '@lahira/domain';
import { useMemo, useState } from 'react';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { assessmentOf } from '@hooks/useAssessment';
import { useNow } from '@hooks/useNow';
import type { CaseFilter } from '../handover/DutyBar';
import { inSections } from './caseOrder';
import { sectionOf, type CaseSection } from './caseSections';
import { useStableOrder } from './useStableOrder';

export interface ListedLabour {
  labour: LocalLabour;
  section: CaseSection;
}

function assessWard(labours: LocalLabour[], now: number, userId: string) {
  const assessed = labours.map((labour) => {
    const assessment = assessmentOf(labour, now);
    const section = sectionOf(labour, assessment, userId);
    return { caseId: labour.case.id, labour, assessment, section };
  });
  const onWard = assessed.filter(({ section }) => section !== 'left');
  return {
    sorted: inSections(assessed),
    wardAssessments: onWard.map(({ assessment }) => assessment),
  };
}

/** Which of the active labours Case List shows, in which part and in what order. */
export function useListedLabours(labours: LocalLabour[]) {
  const now = useNow();
  const { me, members } = useColleagues();
  const [filter, setFilter] = useState<CaseFilter>('everyone');
  const { sorted, wardAssessments } = useMemo(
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

  return { rows, wardAssessments, filter, setFilter, isOutOfOrder, sortAgain };
}
