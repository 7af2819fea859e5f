import { answerableFor, escortsOf, responsibilityOf, type Labour } from '@lahira/domain';
import { useState } from 'react';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { assessmentOf } from '@hooks/useAssessment';
import { useNow } from '@hooks/useNow';
import type { CaseFilter } from '../handover/DutyBar';
import { inSections } from './caseOrder';
import { sectionOf } from './caseSections';
import { useStableOrder } from './useStableOrder';

/** Which of the active labours Case List shows, in which part and in what order. */
export function useListedLabours(labours: LocalLabour[]) {
  const now = useNow();
  const { me, members } = useColleagues();
  const [filter, setFilter] = useState<CaseFilter>('everyone');
  const assessed = labours.map((labour) => {
    const assessment = assessmentOf(labour, now);
    return { caseId: labour.case.id, assessment, section: sectionOf(labour, assessment, me.id) };
  });
  const { order, isOutOfOrder, sortAgain } = useStableOrder(inSections(assessed));

  function isMine(labour: Labour): boolean {
    const { offer } = responsibilityOf(labour);
    return [...answerableFor(labour, members), ...escortsOf(labour), offer?.offeredTo].includes(
      me.id,
    );
  }
  const shown = filter === 'mine' ? labours.filter(isMine) : labours;

  return {
    rows: order.flatMap(({ caseId, section }) =>
      shown.filter((labour) => labour.case.id === caseId).map((labour) => ({ labour, section })),
    ),
    wardAssessments: assessed
      .filter(({ section }) => section !== 'left')
      .map(({ assessment }) => assessment),
    filter,
    setFilter,
    isOutOfOrder,
    sortAgain,
  };
}
