import { WithLabour } from '@components/WithLabour';
import { useOverlays } from '@hooks/useOverlays';
import type { BirthTimes } from './birthTimes';
import { BirthTimesSheet } from './BirthTimesSheet';

export function useOpenBirthTimes(caseId: string): (known?: Partial<BirthTimes>) => void {
  const { openSheet } = useOverlays();
  return (known) =>
    openSheet((close) => (
      <WithLabour caseId={caseId}>
        {(labour) => <BirthTimesSheet labour={labour} known={known} close={close} />}
      </WithLabour>
    ));
}
