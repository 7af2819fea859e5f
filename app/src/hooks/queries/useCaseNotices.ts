import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { readCaseNotices, removeCaseNotice, type CaseNotice } from '@db/caseNotices';

export function useCaseNotices() {
  const { db } = useSession();
  const { data: notices = [], refetch } = useQuery({
    queryKey: queryKeys.caseNotices,
    queryFn: () => readCaseNotices(db),
  });

  async function remove(notice: CaseNotice): Promise<void> {
    await removeCaseNotice(db, notice);
    await refetch();
  }

  return { notices, remove };
}
