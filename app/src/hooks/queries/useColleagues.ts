import type { User } from '@lahira/domain';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { readMembers } from '@db/members';
import { useLocale } from '../useLocale';

/** The members as the last sync brought them. */
export function useColleagues() {
  const { db, user } = useSession();
  const { words } = useLocale();
  const { data = [] } = useQuery({
    queryKey: queryKeys.colleagues,
    queryFn: () => readMembers(db),
  });
  const find = (userId: string) => [...data, user].find(({ id }) => id === userId);
  // A number that she has since cleared must not come back from her sign-in.
  const me: User = { ...user, regNumber: undefined, ...find(user.id) };
  const newcomers = data.filter(({ newTo }) => newTo?.includes(user.id));
  return {
    me,
    newcomers,
    members: data,
    colleagues: data.filter(({ id, removed }) => id !== user.id && !removed),
    withWaitingEntries: data.filter(({ formerMemberEntries }) => formerMemberEntries !== undefined),
    currentMembers: data.filter(({ removed }) => !removed),
    find,
    nameOf: (userId: string) => find(userId)?.name ?? words.common.unknownPerson,
  };
}
