import { hasLeft } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { PausedWhileHidden } from '@components/PausedWhileHidden';
import { SyncBanner } from '@components/SyncBanner';
import { Button } from '@components/ui/Button';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { SectionHeading } from '@components/ui/SectionHeading';
import { useCaseNotices } from '@hooks/queries/useCaseNotices';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useLocale } from '@hooks/useLocale';
import { useIsSheetOpen, useOverlays } from '@hooks/useOverlays';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { FormerMemberNotices } from '../formerMember/FormerMemberNotices';
import { DutyBar } from '../handover/DutyBar';
import { HandoverNotices } from '../handover/HandoverNotices';
import { JoinNotices } from '../members/JoinNotices';
import { NotRingingStrip } from '../ringing/NotRingingStrip';
import { CaseCard } from './CaseCard';
import { CaseNotices } from './CaseNotices';
import { distinctTitles } from './describeWho';
import { HomeHeader } from './HomeHeader';
import { LeftCard } from './LeftCard';
import { UrgentArrivalSheet } from './UrgentArrivalSheet';
import { useListedLabours } from './useListedLabours';

export function CaseListScreen() {
  const locale = useLocale();
  const { caseList: words, caseSections, arrival } = locale.words;
  const { navigate, isFocused } = useNavigation();
  const { openSheet, guardAgainstDoubleTap } = useOverlays();
  const isSheetOpen = useIsSheetOpen();
  const list = useRef<FlatList>(null);
  const query = useActiveLabours();
  const { notices, remove } = useCaseNotices();
  const labours = query.data ?? [];
  const { rows, wardAssessments, filter, setFilter, isOutOfOrder, sortAgain } =
    useListedLabours(labours);
  const titleOf = distinctTitles(
    labours.map((labour) => labour.case),
    locale,
  );

  /** The cards move, so a tap that was on its way to one must not land on another. */
  function showNotices(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    if (isFocused() && !isSheetOpen) {
      guardAgainstDoubleTap();
    }
  }

  /** The labours need no heading while they come first. */
  function headingAt(index: number) {
    const section = rows[index]?.section;
    if (section === undefined || section === (rows[index - 1]?.section ?? 'labour')) {
      return null;
    }
    return <SectionHeading title={caseSections[section]} />;
  }

  return (
    <PausedWhileHidden>
      <Screen
        isTab
        scrollsItself
        header={
          <HomeHeader assessments={wardAssessments}>
            {isOutOfOrder && (
              <Button
                size="sm"
                variant="soft"
                icon="sync"
                label={words.sortAgain}
                onPress={sortAgain}
              />
            )}
          </HomeHeader>
        }
        banner={
          <>
            <SyncBanner />
            {labours.length > 0 && <NotRingingStrip />}
            <FormerMemberNotices />
            <HandoverNotices labours={labours} />
          </>
        }
        footer={
          <>
            <Button
              grow
              size="sm"
              variant="neutral"
              label={arrival.title}
              onPress={() => openSheet((close) => <UrgentArrivalSheet close={close} />)}
            />
            <Button
              grow
              size="sm"
              variant={labours.length > 0 ? 'soft' : 'primary'}
              icon="add"
              label={words.newCase}
              onPress={() => navigate('NewCase')}
            />
          </>
        }>
        {query.data && <DutyBar labours={labours} filter={filter} onFilter={setFilter} />}
        <QueryView query={query}>
          {() => (
            <FlatList
              ref={list}
              data={rows}
              keyExtractor={({ labour }) => labour.case.id}
              renderItem={({ item: { labour }, index }) => (
                <View style={layout.stack}>
                  {headingAt(index)}
                  {hasLeft(labour) ? (
                    <LeftCard labour={labour} title={titleOf(labour.case)} />
                  ) : (
                    <CaseCard labour={labour} title={titleOf(labour.case)} />
                  )}
                </View>
              )}
              ListHeaderComponent={
                notices.length > 0 ? (
                  <CaseNotices notices={notices} onRemove={remove} onGrow={showNotices} />
                ) : null
              }
              ListEmptyComponent={
                <EmptyMessage
                  icon="labours"
                  message={labours.length > 0 ? locale.words.duty.noneMine : words.empty}
                />
              }
              // Below the labours, so that a notice never pushes an urgent one off the screen.
              ListFooterComponent={JoinNotices}
              initialNumToRender={5}
              windowSize={5}
              contentContainerStyle={[layout.column, layout.page, styles.list]}
            />
          )}
        </QueryView>
      </Screen>
    </PausedWhileHidden>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xs, gap: space.sm },
});
