import { isAfterBirth, outcomeOfCare, type Assessment } from '@lahira/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SyncBanner } from '@components/SyncBanner';
import { IconButton } from '@components/ui/IconButton';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { UnknownDataNotice } from '@components/UnknownDataNotice';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { AfterBirthView } from '../birth/AfterBirthView';
import { DuplicateNotice } from '../entry/DuplicateNotice';
import { LiveChart } from './chart/LiveChart';
import { describeTrend } from './describeTrend';
import { EntryTable } from './EntryTable';
import { LatestValues } from './LatestValues';
import { PartographHeader } from './PartographHeader';
import { QuickAddBar } from './QuickAddBar';
import { RecordNotices } from './RecordNotices';
import { useShowEntries } from './useShowEntries';
import { WarningBar } from './WarningBar';

const VIEWS = {
  chart: { Content: LiveChart, icon: 'chart' },
  table: { Content: EntryTable, icon: 'table' },
  afterBirth: { Content: AfterBirthView, icon: 'birth' },
} as const;

const SIDE_PANE_WIDTH = 290;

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
  const now = useNow();
  const showEntries = useShowEntries(labour.case.id);
  const { width, height } = useSafeAreaFrame();
  const isSideways = width > height;

  // The birth resets her choice, so that the after-birth view opens.
  const isDelivered = isAfterBirth(assessment.stage);
  const [choice, setChoice] = useState<{ view: ViewName; isDelivered: boolean }>();
  const offered = viewsOffered(assessment);
  const view = choice?.isDelivered === isDelivered ? choice.view : offered[0];
  const { Content } = VIEWS[view];

  const summary = (
    <View style={styles.summary}>
      <WarningBar labour={labour} />
      <RecordNotices labour={labour} />
      <UnknownDataNotice labour={labour} />
      <DuplicateNotice labour={labour} />
      {!outcomeOfCare(labour) && <LatestValues labour={labour} />}
      <View style={styles.trend}>
        <Text variant="caption" color="textSecondary" style={layout.fill}>
          {describeTrend(labour, assessment, now, locale)}
        </Text>
        {offered
          .filter((other) => other !== view)
          .map((other) => (
            <IconButton
              key={other}
              icon={VIEWS[other].icon}
              color="primary"
              label={locale.words.partograph[other]}
              onPress={() => setChoice({ view: other, isDelivered })}
            />
          ))}
      </View>
    </View>
  );
  const content = (
    <View style={layout.fill}>
      <Content
        labour={labour}
        width={isSideways ? width - SIDE_PANE_WIDTH : width}
        onTapEntries={showEntries}
      />
    </View>
  );

  return (
    <Screen scrollsItself>
      <View style={styles.panes}>
        <View style={isSideways ? styles.sidePane : layout.fill}>
          <PartographHeader labour={labour} />
          {isSideways ? <ScrollView>{summary}</ScrollView> : summary}
          {!isSideways && content}
          <SyncBanner />
          <QuickAddBar labour={labour} />
        </View>
        {isSideways && content}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sidePane: { width: SIDE_PANE_WIDTH },
  summary: { paddingHorizontal: space.sm },
  trend: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    marginRight: -space.sm,
  },
});
