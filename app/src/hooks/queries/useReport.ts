import { toIso, type Report, type ReportSelection } from '@lahira/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@api/queryKeys';
import {
  fetchReport,
  fetchReportCases,
  fetchWholeMonth,
  type WholeMonth,
} from '@api/services/reportApi';
import { useSession } from '@context/SessionContext';
import { readSavedReport, saveReport } from '@db/savedReports';
import { fetchMissingCase } from '@sync/fetchMissingCase';
import { useServices } from '../useServices';
import { useSyncStatus } from '../useSyncStatus';
import type { QueryState } from './QueryState';

interface ReportState extends QueryState<Report> {
  /** When it was fetched. Set only while it may be out of date. */
  staleSince?: string;
  /** The report, after any refresh that is under way. */
  afterRefresh(): Promise<Report | undefined>;
}

/** The server's report. Until it comes, or if it cannot, the last one that this phone fetched. */
export function useReport(month: string): ReportState {
  const { client, db, sync } = useSession();
  const { now } = useServices();
  const isOnline = useSyncStatus('isOnline');
  const saved = useQuery({
    queryKey: queryKeys.savedReport(month),
    queryFn: () => readSavedReport(db, month),
    gcTime: 0,
  });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.report(month),
    async queryFn({ signal }) {
      const fetched = { report: await fetchReport(client, month, signal), fetchedAt: toIso(now()) };
      await saveReport(db, fetched);
      return fetched;
    },
    enabled: useIsFocused(),
    gcTime: 0,
  });

  // A sync that succeeds shows that the server can be reached again.
  useEffect(
    () =>
      sync.status.subscribe(({ syncedAt }, before) => {
        if (error && syncedAt !== before.syncedAt) {
          refetch();
        }
      }),
    [sync, error, refetch],
  );

  const shown = data ?? saved.data;
  const isCurrent = data !== undefined && !error && isOnline;
  return {
    data: shown?.report,
    error: shown === null || saved.isError ? error : null,
    refetch,
    staleSince: isCurrent ? undefined : shown?.fetchedAt,
    async afterRefresh() {
      const refreshed = isFetching ? await refetch({ cancelRefetch: false }) : undefined;
      return (refreshed?.data ?? shown)?.report;
    },
  };
}

export function useReportCases(selection: ReportSelection) {
  const { client } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.reportCases(selection),
    queryFn: ({ pageParam }) => fetchReportCases(client, selection, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ cases }) => cases),
    enabled: useIsFocused(),
    gcTime: 0,
  });
}

/** Gives a function that makes sure that a counted case is on the phone. */
export function useFetchMissingCase(): (caseId: string) => Promise<void> {
  const { client, db } = useSession();
  const queryClient = useQueryClient();
  return async (caseId) => {
    await fetchMissingCase(db, client, caseId);
    await queryClient.invalidateQueries({ queryKey: queryKeys.labour(caseId) });
  };
}

/** For an export, which is never made from a cached copy. */
export function useFetchWholeMonth(): (month: string) => Promise<WholeMonth> {
  const { client } = useSession();
  return (month) => fetchWholeMonth(client, month);
}
