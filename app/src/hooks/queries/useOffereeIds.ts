import { compact, offereeOf } from '@lahira/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@api/queryKeys';
import { openCaseIds } from '@db/caseIndex';
import type { SharedDatabase } from '@db/shareLabourReads';
import type { Workplace } from '@session/openWorkplace';
import { refreshQueries } from './refreshCases';

export type OfferSource = Pick<Workplace, 'facility' | 'db' | 'labourOf' | 'syncedChanges'>;

async function readOffereeIds({ db, labourOf }: SharedDatabase): Promise<string[]> {
  const caseIds = await openCaseIds(db);
  const labours = await Promise.all(caseIds.map(labourOf));
  return compact(compact(labours).map(offereeOf));
}

/** Whom handovers wait for at a workplace whose screens are not in view, so that only sync changes it. */
export function useOffereeIds({ facility, db, labourOf, syncedChanges }: OfferSource): string[] {
  const queryClient = useQueryClient();
  const { id } = facility.getState();
  const { data = [] } = useQuery({
    queryKey: queryKeys.offereeIds(id),
    queryFn: () => readOffereeIds({ db, labourOf }),
    // It follows sync only while it is shown.
    staleTime: 0,
  });
  useEffect(
    () => syncedChanges.subscribe(() => refreshQueries(queryClient, queryKeys.offereeIds(id))),
    [syncedChanges, queryClient, id],
  );
  return data;
}
