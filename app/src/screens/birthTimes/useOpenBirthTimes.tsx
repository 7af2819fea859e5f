import { useOpenCaseSheet } from '@components/useOpenCaseSheet';
import type { BirthTimes } from './birthTimes';
import { BirthTimesSheet } from './BirthTimesSheet';

export function useOpenBirthTimes(caseId: string): (known?: Partial<BirthTimes>) => void {
  const openCaseSheet = useOpenCaseSheet();
  return (known) => openCaseSheet(caseId, (props) => <BirthTimesSheet {...props} known={known} />);
}
