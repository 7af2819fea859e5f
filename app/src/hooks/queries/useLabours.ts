import { queryOptions, replaceEqualDeep, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { openCaseIds } from '@db/caseIndex';
import type { LocalLabour } from '@db/localLabour';
import type { LabourReader } from '@db/shareLabourReads';
import type { QueryState } from './QueryState';

function labourQuery(labourOf: LabourReader, caseId: string) {
  return queryOptions({
    queryKey: queryKeys.labour(caseId),
    queryFn: async () => (await labourOf(caseId)) ?? null,
    // By default a changed labour is copied, and `assessmentOf` would judge each copy anew.
    structuralSharing: (old, read) => (replaceEqualDeep(old, read) === old ? old : read),
  });
}

/** Null where the phone does not have the case. */
export function useLabour(caseId: string) {
  return useQuery(labourQuery(useSession().labourOf, caseId));
}

/** Each is its own query, so a save reads one. */
export function useLabours(caseIds: string[] | undefined) {
  const { labourOf } = useSession();
  const queries = useMemo(
    () => (caseIds ?? []).map((id) => labourQuery(labourOf, id)),
    [labourOf, caseIds],
  );
  // Its `combine` option would copy each changed labour too.
  const results = useQueries({ queries });
  const labours = results.map(({ data }) => data);
  const isLoaded = labours.every((labour) => labour !== undefined);
  return {
    labours: isLoaded ? labours.filter((labour) => labour !== null) : undefined,
    failed: results.find(({ error }) => error),
  };
}

/** Active labours and those with unsynced writes. */
export function useOpenLabours(): QueryState<LocalLabour[]> {
  const { db } = useSession();
  const ids = useQuery({ queryKey: queryKeys.openCaseIds, queryFn: () => openCaseIds(db) });
  const { labours, failed } = useLabours(ids.data);

  // While a newly arrived case is being read, the others stay on screen.
  const [shown, setShown] = useState<LocalLabour[]>();
  if (ids.data && labours && !shallow(labours, shown)) {
    setShown(labours);
  }
  const { error, refetch } = failed ?? ids;
  return { data: shown, error, refetch };
}

export function useActiveLabours(): QueryState<LocalLabour[]> {
  const open = useOpenLabours();
  const data = useMemo(
    () => open.data?.filter((labour) => !labour.outcome && !labour.case.deleted),
    [open.data],
  );
  return { ...open, data };
}
