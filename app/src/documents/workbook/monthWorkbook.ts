import type { Report, ReportCount } from '@lahira/domain';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import type { WholeMonth } from '@api/services/reportApi';
import type { Locale } from '@i18n/locale';
import { describeCounts, describeOutcomes } from '@text/describeReport';
import { claimColumns, isClaimed } from '../register/claimColumns';
import type { Column, ColumnContext } from '../register/column';
import { referralColumns } from '../register/referralColumns';
import { registerColumns } from '../register/registerColumns';
import { toSheet } from './toSheet';

interface CountRow {
  label: string;
  basis: string;
  count: number;
  /** An outcome has none, and is not counted by village. */
  tag?: ReportCount;
}

function countsSheet(report: Report, { words, format, timeZone }: Locale) {
  const rows: CountRow[] = [
    ...describeCounts(report, words).flatMap(({ basis, lines }) =>
      lines.map((line) => ({ ...line, basis })),
    ),
    ...describeOutcomes(report, words).map(({ label, count }) => ({
      label: `${words.closeCase.outcome}: ${label}`,
      basis: words.report.outcomesBasis,
      count,
    })),
  ];
  const columns: Column<CountRow>[] = [
    {
      title: `${words.report.measure}, ${format.month(report.month)}`,
      cellOf: ({ label }) => label,
    },
    { title: words.report.count, cellOf: ({ count }) => count },
    ...report.villages.map(({ name, counts }) => ({
      title: name ?? words.report.noVillage,
      cellOf: ({ tag }: CountRow) => (tag ? counts[tag] : undefined),
    })),
    { title: words.fields.note, cellOf: ({ basis }) => basis },
  ];
  return toSheet(words.workbook.counts, columns, rows, timeZone);
}

export function monthWorkbook(
  { report, register, referrals }: WholeMonth,
  context: ColumnContext,
): Promise<ArrayBuffer> {
  const {
    words: { workbook },
    timeZone,
  } = context.locale;
  return writeExcelFile([
    countsSheet(report, context.locale),
    toSheet(workbook.register, registerColumns(context), register, timeZone),
    toSheet(workbook.referrals, referralColumns(context), referrals, timeZone),
    toSheet(workbook.claims, claimColumns(context), register.filter(isClaimed), timeZone),
  ]).toArrayBuffer();
}
