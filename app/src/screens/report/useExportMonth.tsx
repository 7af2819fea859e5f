import type { Report } from '@lahira/domain';
import { View } from 'react-native';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { useDialogs } from '@components/ui/useDialogs';
import { registerCsv } from '@documents/csv/registerCsv';
import { reportCsv } from '@documents/csv/reportCsv';
import { monthWorkbook } from '@documents/workbook/monthWorkbook';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useFetchWholeMonth } from '@hooks/queries/useReport';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useShare } from '@hooks/useShare';

type ExportKind = 'workbook' | 'counts' | 'register';

function ExportSheet({ onChoose }: { onChoose(kind: ExportKind | undefined): void }) {
  const { report } = useLocale().words;
  return (
    <Sheet title={report.export} onClose={() => onChoose(undefined)}>
      <View>
        <ListRow
          icon="table"
          title={report.exportWorkbook}
          detail={report.workbookHint}
          onPress={() => onChoose('workbook')}
        />
        <ListRow
          icon="report"
          title={report.exportReport}
          detail={report.reportHint}
          onPress={() => onChoose('counts')}
        />
        <ListRow
          icon="birth"
          title={report.exportRegister}
          detail={report.registerHint}
          onPress={() => onChoose('register')}
        />
      </View>
    </Sheet>
  );
}

/** Asks which file she wants, and shares it. Only the counts can be shared without a signal. */
export function useExportMonth(month: string, shownReport: () => Promise<Report | undefined>) {
  const locale = useLocale();
  const { words } = locale;
  const fetchWholeMonth = useFetchWholeMonth();
  const { nameOf } = useColleagues();
  const dialogs = useDialogs();
  const share = useShare();
  const name = `${words.report.title} ${month}`;

  const shareAs = useAction(async (kind: ExportKind) => {
    if (kind === 'workbook') {
      const wholeMonth = await fetchWholeMonth(month);
      await share.workbook(name, await monthWorkbook(wholeMonth, { locale, nameOf }));
    } else if (kind === 'register') {
      const { register } = await fetchWholeMonth(month);
      await share.csv(
        `${words.workbook.register} ${month}`,
        registerCsv(register, { locale, nameOf }),
      );
    } else {
      const report = await shownReport();
      if (report) {
        await share.csv(name, reportCsv(report, locale));
      }
    }
  });

  async function start(): Promise<void> {
    const kind = await dialogs.prompt<ExportKind | undefined>((answer) => (
      <ExportSheet onChoose={answer} />
    ));
    if (kind) {
      await shareAs.run(kind);
    }
  }

  return { start, isRunning: shareAs.isRunning };
}
