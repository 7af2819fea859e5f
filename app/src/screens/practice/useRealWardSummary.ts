import { useActiveLabours } from '@hooks/queries/useLabours';
import { assessmentOf } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';

/** What waits for her outside Practice. Call it outside `PracticeScope`. */
export function useRealWardSummary(): string {
  const { home, practice } = useLocale().words;
  const { data: labours = [] } = useActiveLabours();
  const now = useNow();
  if (labours.length === 0) {
    return practice.notForRealWomen;
  }
  const open = labours
    .flatMap((labour) => assessmentOf(labour, now).warnings)
    .filter(({ state }) => state === 'open');
  if (open.length > 0) {
    return practice.inRealWard(home.warnings(open.length));
  }
  return practice.realLabours(labours.length);
}
