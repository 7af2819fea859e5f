import { useState } from 'react';
import type { LocalLabour } from '@db/localLabour';

/** Which of the women are ticked. All are at first. */
export function useTicks(labours: LocalLabour[]) {
  const [untickedIds, setUntickedIds] = useState<string[]>([]);
  const isTicked = (labour: LocalLabour) => !untickedIds.includes(labour.case.id);

  function toggle(labour: LocalLabour): void {
    const caseId = labour.case.id;
    setUntickedIds(
      isTicked(labour) ? [...untickedIds, caseId] : untickedIds.filter((id) => id !== caseId),
    );
  }

  return { ticked: labours.filter(isTicked), isTicked, toggle };
}
