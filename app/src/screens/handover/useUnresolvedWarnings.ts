import {
  babiesLeftBehind,
  isUnresolved,
  trueFirst,
  warningsAbout,
  type Warning,
} from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useEscort } from './useEscort';

/** The most pressing first. Once she has left, on the ward that is an urgent one about a baby who stayed. */
export function useUnresolvedWarnings(labour: LocalLabour): Warning[] {
  const { hasLeftWithoutMe } = useEscort(labour);
  const unresolved = useAssessment(labour).warnings.filter(isUnresolved);
  const babies = hasLeftWithoutMe ? babiesLeftBehind(labour) : [];
  const goesFirst = (warning: Warning) =>
    warningsAbout(babies, [warning]).some(({ urgent }) => urgent);
  return unresolved.sort((a, b) => trueFirst(goesFirst(a), goesFirst(b)));
}
