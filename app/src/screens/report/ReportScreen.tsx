import { localMonth, ZONES } from '@lahira/domain';
import { useState } from 'react';
import { Button } from '@components/ui/Button';
import { Header } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Strip } from '@components/ui/Strip';
import { Text } from '@components/ui/Text';
import { useReport } from '@hooks/queries/useReport';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { ByMidwife, ByVillage, ReferralReasons } from './Breakdowns';
import { HeadlineTiles } from './HeadlineTiles';
import { MonthPicker } from './MonthPicker';
import { OutcomeChart } from './OutcomeChart';
import { QualityCard } from './QualityCard';
import { ReportCounts } from './ReportCounts';
import { TrendChart } from './TrendChart';
import { useExportMonth } from './useExportMonth';
import { useOpenReportCases } from './useOpenReportCases';

export function ReportScreen() {
  const { timeZone, format, words } = useLocale();
  const facility = useFacility();
  const thisMonth = localMonth(useNow(), timeZone);
  const [month, setMonth] = useState(thisMonth);
  const query = useReport(month);
  const exporting = useExportMonth(month, query.afterRefresh);
  const openCases = useOpenReportCases(month);

  return (
    <Screen
      header={<Header title={words.report.title} subtitle={facility.name} />}
      banner={
        query.staleSince !== undefined && (
          <Strip
            variant="inverse"
            icon="time"
            message={words.report.savedCopy(format.dateTime(query.staleSince))}
          />
        )
      }
      footer={
        query.data && (
          <Button
            grow
            icon="share"
            label={words.report.export}
            loading={exporting.isRunning}
            disabled={exporting.isRunning}
            onPress={exporting.start}
          />
        )
      }>
      <MonthPicker month={month} thisMonth={thisMonth} onChoose={setMonth} />
      <QueryView query={query}>
        {(report) => (
          <>
            <HeadlineTiles report={report} onOpen={openCases} />
            <Text variant="small" color="textSecondary">
              {words.report.basis(ZONES[timeZone].label)}
            </Text>
            <OutcomeChart report={report} onOpen={openCases} />
            <TrendChart report={report} onChooseMonth={setMonth} />
            <QualityCard
              title={words.quality.title}
              basis={words.quality.basis}
              figures={report.quality}
              onOpen={openCases}
            />
            <ByMidwife report={report} onOpen={openCases} />
            <ByVillage report={report} onOpen={openCases} />
            <ReferralReasons report={report} onOpen={openCases} />
            <ReportCounts counts={report} onOpen={openCases} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
