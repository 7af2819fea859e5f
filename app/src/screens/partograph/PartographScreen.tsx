import { isAfterBirth, isUnresolved, type Assessment } from '@lahira/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChartPlace } from '@chart/overview';
import { PausedWhileHidden } from '@components/PausedWhileHidden';
import { Text } from '@components/ui/Text';
import { UnknownDataNotice } from '@components/UnknownDataNotice';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useKeepScreenOn } from '@hooks/useKeepScreenOn';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { space } from '@theme/metrics';
import { AfterBirthView } from '../birth/AfterBirthView';
import { DuplicateNotice } from '../entry/DuplicateNotice';
import { DepartureNotice } from '../handover/DepartureNotice';
import { LatestHandoverNote } from '../handover/LatestHandoverNote';
import { LeftNotice } from '../handover/LeftNotice';
import { LiveChart } from './chart/LiveChart';
import { describeTrend } from './describeTrend';
import { Overview } from './overview/Overview';
import { PartographLayout } from './PartographLayout';
import { RecordNotices } from './RecordNotices';
import { ReopenUnsavedSheet } from './ReopenUnsavedSheet';
import { EntryTable } from './table/EntryTable';
import { Toolbar } from './Toolbar';
import { useShowEntries } from './useShowEntries';
import { WarningBar } from './WarningBar';

const VIEWS = {
  chart: { Content: LiveChart, icon: 'chart' },
  table: { Content: EntryTable, icon: 'table' },
  afterBirth: { Content: AfterBirthView, icon: 'birth' },
} as const;

type ViewName = keyof typeof VIEWS;

/** The first is the one that opens. A first twin has a card while the second is still to come. */
function viewsOffered({ stage, milestones }: Assessment): [ViewName, ...ViewName[]] {
  if (isAfterBirth(stage)) {
    return ['afterBirth', 'chart', 'table'];
  }
  return milestones.firstBirthAt === undefined
    ? ['chart', 'table']
    : ['chart', 'table', 'afterBirth'];
}

export function PartographScreen({ labour }: LabourProps) {
  const locale = useLocale();
  const assessment = useAssessment(labour);
  useKeepScreenOn(assessment.stage === 'second' && assessment.milestones.closedAt === undefined);
  const now = useNow();
  const showEntries = useShowEntries(labour.case.id);
  const { guardAgainstDoubleTap } = useOverlays();
  const insets = useSafeAreaInsets();
  const width = useSafeAreaFrame().width - insets.left - insets.right;
  const [showsOverview, setShowsOverview] = useState(false);

  // The birth resets her choice, so that the after-birth view opens.
  const isDelivered = isAfterBirth(assessment.stage);
  const [choice, setChoice] = useState<{
    view: ViewName;
    isDelivered: boolean;
    place?: ChartPlace;
  }>();
  const offered = viewsOffered(assessment);
  const view = choice?.isDelivered === isDelivered ? choice.view : offered[0];
  const { Content } = VIEWS[view];

  function openOverview(): void {
    setChoice({ view, isDelivered });
    setShowsOverview(true);
  }

  function closeOverview(): void {
    setShowsOverview(false);
    guardAgainstDoubleTap();
  }

  function goTo(place: ChartPlace): void {
    setChoice({ view: 'chart', isDelivered, place });
    closeOverview();
  }

  if (showsOverview) {
    return <Overview labour={labour} onTap={goTo} onClose={closeOverview} />;
  }

  const buttons = [
    { icon: 'overview' as const, label: locale.words.overview.open, onPress: openOverview },
    ...offered
      .filter((other) => other !== view)
      .map((other) => ({
        icon: VIEWS[other].icon,
        label: locale.words.partograph[other],
        onPress: () => setChoice({ view: other, isDelivered }),
      })),
  ];
  // The chart cannot spare a row for both a warning and a note.
  const isCrowded = view === 'chart' && assessment.warnings.some(isUnresolved);
  const notices = (
    <>
      <WarningBar labour={labour} />
      <RecordNotices labour={labour} />
      <DepartureNotice labour={labour} />
      <LeftNotice labour={labour} />
      {!isCrowded && <LatestHandoverNote labour={labour} />}
      <UnknownDataNotice labour={labour} />
      <DuplicateNotice labour={labour} />
    </>
  );

  return (
    <PausedWhileHidden>
      <PartographLayout
        labour={labour}
        notices={notices}
        toolbar={
          <Toolbar labour={labour} buttons={buttons}>
            {isCrowded && <LatestHandoverNote labour={labour} isNarrow />}
          </Toolbar>
        }>
        {view !== 'table' && (
          <Text variant="caption" color="textSecondary" style={styles.trend}>
            {describeTrend(labour, assessment, now, locale)}
          </Text>
        )}
        <Content labour={labour} width={width} place={choice?.place} onTapEntries={showEntries} />
      </PartographLayout>
      <ReopenUnsavedSheet labour={labour} />
    </PausedWhileHidden>
  );
}

const styles = StyleSheet.create({ trend: { paddingHorizontal: space.sm } });
