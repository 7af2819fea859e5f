import { emergencyStartOf, entriesOf, MINUTE, partLeftBehind } from '@lahira/domain';
import { FlatList, StyleSheet, View } from 'react-native';
import { SyncBanner } from '@components/SyncBanner';
import { BarButton } from '@components/ui/BarButton';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { TileGrid } from '@components/ui/Tile';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useKeepScreenOn } from '@hooks/useKeepScreenOn';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { DuplicateNotice } from '../entry/DuplicateNotice';
import { stepFor } from '../entry/steps';
import { useOpenEntry } from '../entry/useOpenEntry';
import { useEscort } from '../handover/useEscort';
import { eventRowOf, withMilestones } from '../partograph/table/eventRows';
import { useShowEntries } from '../partograph/useShowEntries';
import { useReopen } from '../reopen/useReopen';
import { ActionTiles } from './ActionTiles';
import { EmergencyHeader } from './EmergencyHeader';
import { LogRow } from './LogRow';
import { ReferButton } from './ReferButton';
import { SignTiles } from './SignTiles';
import { vitalsOf } from './vitalsOf';
import { VitalTile } from './VitalTile';
import { WarningStrip } from './WarningStrip';

/** The log starts this much before the emergency, since she may act first and record the sign later. */
const LEAD_UP = 30 * MINUTE;

export function EmergencyScreen({ labour }: LabourProps) {
  const locale = useLocale();
  const { words } = locale;
  const assessment = useAssessment(labour);
  const now = useNow();
  const caseId = labour.case.id;
  const { add, choose } = useOpenEntry(caseId);
  const reopen = useReopen(labour);
  // A colleague may close the case while this page is open.
  const isActive = !labour.outcome;
  useKeepScreenOn();
  const showEntries = useShowEntries(caseId);
  const { hasLeftWithoutMe } = useEscort(labour);
  const { due } = hasLeftWithoutMe ? partLeftBehind(labour, assessment) : assessment;
  const startedAt = emergencyStartOf(labour, assessment, now);
  const isRecent = ({ at }: { at: number }) => at >= (startedAt ?? now) - LEAD_UP;
  const log = entriesOf(labour).filter(isRecent);
  const entryRows = log.map((entry) =>
    eventRowOf(entry, assessment.abnormalIds.has(entry.record.id), labour, locale),
  );
  const rows = withMilestones(entryRows, labour, words).filter(isRecent).reverse();

  const tiles = (
    <View style={layout.stack}>
      {isActive && (
        <>
          <SignTiles labour={labour} />
          <TileGrid title={words.emergency.vitals}>
            {vitalsOf(labour, { ...assessment, due }, locale).map((vital) => (
              <VitalTile
                key={vital.name}
                vital={vital}
                onPress={() => add(stepFor(vital.type, vital.fetus, labour))}
              />
            ))}
          </TileGrid>
          <ActionTiles labour={labour} log={log} />
        </>
      )}
      <Text role="heading" variant="label" color="textSecondary">
        {words.emergency.log}
      </Text>
    </View>
  );
  const banner = (
    <>
      <View style={styles.notice}>
        <DuplicateNotice labour={labour} />
      </View>
      <WarningStrip labour={labour} />
      <SyncBanner />
    </>
  );
  const footer = (
    <>
      <ReferButton labour={labour} />
      {isActive && (
        <>
          <BarButton icon="add" label={words.quickAdd.add} onPress={choose} />
          <BarButton
            variant="primary"
            icon="drug"
            label={words.shortTypes.drug}
            onPress={() => add('drug')}
          />
        </>
      )}
      {!isActive && reopen && (
        <BarButton variant="primary" icon="edit" label={words.reopen.title} onPress={reopen} />
      )}
    </>
  );

  return (
    <Screen
      scrollsItself
      header={<EmergencyHeader labour={labour} startedAt={startedAt} />}
      banner={banner}
      footer={footer}>
      <FlatList
        data={rows}
        contentContainerStyle={[layout.column, styles.page]}
        ListHeaderComponent={tiles}
        ListEmptyComponent={
          <Text variant="small" color="textSecondary">
            {words.emergency.emptyLog}
          </Text>
        }
        renderItem={({ item }) => <LogRow row={item} onTapEntries={showEntries} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  notice: { paddingHorizontal: space.gutter },
});
