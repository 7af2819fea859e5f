import type { ReportCounts as Counts } from '@lahira/domain';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { describeCounts } from '@text/describeReport';
import { ReportCard } from './ReportCard';
import type { OpenCases } from './useOpenReportCases';

export function ReportCounts({ counts, onOpen }: { counts: Counts; onOpen: OpenCases }) {
  const { words, format } = useLocale();
  return describeCounts(counts, words).map(({ title, basis, lines }) => (
    <ReportCard key={title} title={title} basis={basis}>
      {lines.map(({ tag, label, count }) => (
        <ListRow
          key={tag}
          title={label}
          trailing={
            <Text testID="report-count" variant="value">
              {format.number(count)}
            </Text>
          }
          onPress={() => onOpen(label, { tag })}
        />
      ))}
    </ReportCard>
  ));
}
