import type { Figure, ReportSelection } from '@lahira/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FoldingSection } from '@components/ui/FoldingSection';
import { ListRow } from '@components/ui/ListRow';
import { Sheet } from '@components/ui/Sheet';
import { Text } from '@components/ui/Text';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeReferralReason, describeShare } from '@text/describeReport';
import { joinParts } from '@utils/joinParts';
import { keepPartsTogether } from '@utils/keepTogether';
import { QualityCard } from './QualityCard';
import { ReportCounts } from './ReportCounts';
import type { OpenCases, ReportPartProps } from './useOpenReportCases';

function Breakdown({ title, children }: { title: string; children: ReactNode[] }) {
  if (children.length === 0) {
    return null;
  }
  return (
    <FoldingSection title={title}>
      <View>{children}</View>
    </FoldingSection>
  );
}

/** Shows one village's or one midwife's numbers in a sheet, each of which opens only their cases. */
function useShowPart(onOpen: OpenCases) {
  const { openSheet } = useOverlays();
  return (
    name: string,
    part: Pick<ReportSelection, 'village' | 'midwifeId'>,
    render: (openPart: OpenCases) => ReactNode,
  ) =>
    openSheet((close) => (
      <Sheet title={name} onClose={close}>
        {render((title, selection) => {
          close();
          onOpen(title, { ...selection, ...part }, name);
        })}
      </Sheet>
    ));
}

/** In alphabetical order, since it is no ranking. */
export function ByMidwife({ report, onOpen }: ReportPartProps) {
  const { words, format } = useLocale();
  const { nameOf } = useColleagues();
  const showPart = useShowPart(onOpen);
  const midwives = report.midwives
    .map((midwife) => ({ ...midwife, name: nameOf(midwife.id) }))
    .sort((a, b) => a.name.localeCompare(b.name));
  const { title, basis, outOf } = words.quality;

  function describeChecks(checks: Figure): string {
    const share = `${describeShare(checks)} ${outOf(format.number(checks.outOf))}`;
    return `${words.qualityFigures.checksOnTime.title}: ${share}`;
  }

  return (
    <Breakdown title={words.report.byMidwife}>
      {midwives.map(({ id, name, quality }) => (
        <ListRow
          key={id}
          title={name}
          detail={describeChecks(quality.checksOnTime)}
          onPress={() =>
            showPart(name, { midwifeId: id }, (open) => (
              <QualityCard title={title} basis={basis} figures={quality} onOpen={open} />
            ))
          }
        />
      ))}
    </Breakdown>
  );
}

const VILLAGE_HEADLINES = ['cases', 'births'] as const;

export function ByVillage({ report, onOpen }: ReportPartProps) {
  const { words, format } = useLocale();
  const showPart = useShowPart(onOpen);
  return (
    <Breakdown title={words.report.byVillage}>
      {report.villages.map(({ key, name = words.report.noVillage, counts }) => (
        <ListRow
          key={key}
          title={name}
          detail={keepPartsTogether(
            joinParts(
              VILLAGE_HEADLINES.map(
                (tag) => `${words.reportCounts[tag]} ${format.number(counts[tag])}`,
              ),
            ),
          )}
          onPress={() =>
            showPart(name, { village: key }, (open) => (
              <ReportCounts counts={counts} onOpen={open} />
            ))
          }
        />
      ))}
    </Breakdown>
  );
}

export function ReferralReasons({ report, onOpen }: ReportPartProps) {
  const { words, format } = useLocale();
  return (
    <Breakdown title={words.report.reasons}>
      {report.referralReasons.map(({ key, count, ...reason }) => {
        const title = describeReferralReason(reason, words);
        return (
          <ListRow
            key={key}
            title={title}
            trailing={<Text variant="value">{format.number(count)}</Text>}
            onPress={() => onOpen(title, { tag: 'referrals', reason: key })}
          />
        );
      })}
    </Breakdown>
  );
}
