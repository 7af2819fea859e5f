import { hasLostHerMidwife, responsibilityOf, type Labour } from '@lahira/domain';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';

/** The name of the woman's responsible midwife. */
export function useMidwifeName(labour: Labour): string {
  const { handover: words } = useLocale().words;
  const { members, nameOf } = useColleagues();
  const name = nameOf(responsibilityOf(labour).midwifeId);
  return hasLostHerMidwife(labour, members) ? words.formerMember(name) : name;
}
