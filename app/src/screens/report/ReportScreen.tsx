import { addMonths, localMonth, ZONES, type Report } from '@lahira/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Header } from '@components/ui/Header';
import { IconButton } from '@components/ui/IconButton';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { registerCsv } from '@documents/csv/registerCsv';
import { reportCsv } from '@documents/csv/reportCsv';
import { useReport } from '@hooks/queries/useReport';
import { useAction } from '@hooks/useAction';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useShare } from '@hooks/useShare';
import { layout } from '@theme/layout';
import { ReportCounts } from './ReportCounts';
import { TrendChart } from './TrendChart';

function Exports({ report }: { report: Report }) {
  const locale = useLocale();
  const { report: words } = locale.words;
  const share = useShare();
  const exportAs = useAction((name: string, write: typeof reportCsv) =>
    share.csv(`${name} ${report.month}`, write(report, locale)),
  );
  return (
    <>
      <Button
        grow
        size="sm"
        variant="soft"
        icon="share"
        label={words.exportRegister}
        onPress={() => exportAs.run(words.exportRegister, registerCsv)}
      />
      <Button
        grow
        size="sm"
        icon="share"
        label={words.exportReport}
        onPress={() => exportAs.run(words.title, reportCsv)}
      />
    </>
  );
}

export function ReportScreen() {
  const {
    timeZone,
    format,
    words: { report: words },
  } = useLocale();
  const facility = useFacility();
  const thisMonth = localMonth(useNow(), timeZone);
  const [month, setMonth] = useState(thisMonth);
  const query = useReport(month);

  return (
    <Screen
      header={<Header title={words.title} subtitle={facility.name} />}
      footer={query.data && <Exports report={query.data} />}>
      <View>
        <View style={layout.row}>
          <IconButton
            icon="back"
            color="primary"
            label={words.previous}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Text variant="heading" align="center" style={layout.fill}>
            {format.month(month)}
          </Text>
          <IconButton
            icon="forward"
            color="primary"
            label={words.next}
            disabled={month >= thisMonth}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </View>
        <Text variant="small" color="textSecondary" align="center">
          {words.basis(ZONES[timeZone].label)}
        </Text>
      </View>
      <QueryView query={query}>
        {(report) => (
          <>
            <ReportCounts report={report} />
            <TrendChart report={report} onChooseMonth={setMonth} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
