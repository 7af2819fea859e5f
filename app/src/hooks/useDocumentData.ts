import type { LocalLabour } from '@db/localLabour';
import type { DocumentData } from '@documents/documentData';
import { useColleagues } from './queries/useColleagues';
import { useAssessment } from './useAssessment';
import { useFacility } from './useFacility';
import { useLocale } from './useLocale';
import { useNow } from './useNow';

export function useDocumentData(labour: LocalLabour): DocumentData {
  const { me, find, nameOf } = useColleagues();
  return {
    labour,
    assessment: useAssessment(labour),
    facility: useFacility(),
    midwife: me,
    findMember: find,
    nameOf,
    locale: useLocale(),
    now: useNow(),
  };
}
