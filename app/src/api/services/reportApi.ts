import {
  compareText,
  isSameValue,
  registerPageSchema,
  reportCasesSchema,
  reportSchema,
  type ReferralRow,
  type RegisterPage,
  type RegisterRow,
  type Report,
  type ReportCases,
  type ReportSelection,
} from '@lahira/domain';
import { parseReply, type ApiClient } from '../client';

export interface WholeMonth {
  report: Report;
  register: RegisterRow[];
  referrals: ReferralRow[];
}

export function fetchReport(
  client: ApiClient,
  month: string,
  signal?: AbortSignal,
): Promise<Report> {
  return parseReply(reportSchema, client.get('/facility/report', { params: { month }, signal }));
}

export function fetchReportCases(
  client: ApiClient,
  selection: ReportSelection,
  offset: number,
): Promise<ReportCases> {
  const params = { ...selection, offset };
  return parseReply(reportCasesSchema, client.get('/facility/report/cases', { params }));
}

async function fetchRegisterPages(
  client: ApiClient,
  month: string,
  after?: string,
): Promise<RegisterPage[]> {
  const request = client.get('/facility/report/register', { params: { month, after } });
  const page = await parseReply(registerPageSchema, request);
  return page.next ? [page, ...(await fetchRegisterPages(client, month, page.next))] : [page];
}

const byTime = (a: { at: string }, b: { at: string }) => compareText(a.at, b.at);

/** It starts again if a count changed between two pages, so that the rows add up to the counts. */
export async function fetchWholeMonth(client: ApiClient, month: string): Promise<WholeMonth> {
  const report = await fetchReport(client, month);
  const pages = await fetchRegisterPages(client, month);
  if (!isSameValue(report, await fetchReport(client, month))) {
    return fetchWholeMonth(client, month);
  }
  return {
    report,
    register: pages.flatMap(({ register }) => register).sort(byTime),
    referrals: pages.flatMap(({ referrals }) => referrals).sort(byTime),
  };
}
