import { babiesOf } from '@lahira/domain';
import { useWard } from '@context/WardContext';
import type { LocalLabour } from '@db/localLabour';
import type { Dossier } from '@documents/dossier';
import { useColleagues } from './queries/useColleagues';
import { useJudgement } from './useJudgement';
import { useLocale } from './useLocale';
import { useNow } from './useNow';

export function useDossier(labour: LocalLabour): Dossier {
  const { me, find } = useColleagues();
  const [birth] = babiesOf(labour);
  return {
    labour,
    judgement: useJudgement(labour),
    facility: useWard().facility,
    midwife: me,
    attendant: (birth && find(birth.recordedBy)) ?? me,
    locale: useLocale(),
    now: useNow(),
  };
}
