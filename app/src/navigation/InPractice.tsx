import { useEffect, type PropsWithChildren } from 'react';
import { PracticeScope } from '@context/PracticeScope';
import { usePractice } from '@hooks/usePractice';
import { PracticeFrame } from '@screens/practice/PracticeFrame';
import { useRealWardSummary } from '@screens/practice/useRealWardSummary';
import type { PracticeWard } from '@session/practice/openPractice';

interface Props extends PropsWithChildren {
  ward: PracticeWard;
  tappedCaseId?: string;
}

/** Shows the ordinary screens on the practice ward, until she taps a reminder. */
export function InPractice({ ward, tappedCaseId, children }: Props) {
  const { leave } = usePractice();
  const realWardSummary = useRealWardSummary();

  useEffect(() => {
    if (tappedCaseId !== undefined) {
      leave();
    }
  }, [tappedCaseId, leave]);

  // A cleared ward has a new id, and so starts with new screens and an empty cache.
  return (
    <PracticeScope key={ward.session.facility.getState().id} ward={ward}>
      <PracticeFrame realWardSummary={realWardSummary}>{children}</PracticeFrame>
    </PracticeScope>
  );
}
