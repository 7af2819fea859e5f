import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { FlatList } from 'react-native';
import { PausedWhileHidden } from '@components/PausedWhileHidden';
import { SyncBanner } from '@components/SyncBanner';
import { Button } from '@components/ui/Button';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import type { LocalLabour } from '@db/localLabour';
import type { QueryState } from '@hooks/queries/QueryState';
import { useCaseNotices } from '@hooks/queries/useCaseNotices';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useLocale } from '@hooks/useLocale';
import { useIsSheetOpen, useOverlays } from '@hooks/useOverlays';
import { FormerMemberNotices } from '../formerMember/FormerMemberNotices';
import { DutyBar } from '../handover/DutyBar';
import { HandoverNotices } from '../handover/HandoverNotices';
import { NotRingingStrip } from '../ringing/NotRingingStrip';
import { CaseCards } from './CaseCards';
import { CaseNotices } from './CaseNotices';
import { HomeHeader } from './HomeHeader';
import { UrgentArrivalSheet } from './UrgentArrivalSheet';
import { useListedLabours } from './useListedLabours';

function CaseList({ query }: { query: QueryState<LocalLabour[]> }) {
  const { caseList: words, arrival } = useLocale().words;
  const { navigate, isFocused } = useNavigation();
  const { openSheet, guardAgainstDoubleTap } = useOverlays();
  const isSheetOpen = useIsSheetOpen();
  const list = useRef<FlatList>(null);
  const { notices, remove } = useCaseNotices();
  const labours = query.data ?? [];
  const { rows, wardAssessments, womenCount, filter, setFilter, isOutOfOrder, sortAgain } =
    useListedLabours(labours);

  /** The cards move, so a tap that was on its way to one must not land on another. */
  function showNotices(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    if (isFocused() && !isSheetOpen) {
      guardAgainstDoubleTap();
    }
  }

  return (
    <PausedWhileHidden>
      <Screen
        isTab
        scrollsItself
        header={
          <HomeHeader assessments={wardAssessments} womenCount={womenCount}>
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
            <CaseCards
              ref={list}
              labours={labours}
              rows={rows}
              header={
                notices.length > 0 ? (
                  <CaseNotices notices={notices} onRemove={remove} onGrow={showNotices} />
                ) : null
              }
            />
          )}
        </QueryView>
      </Screen>
    </PausedWhileHidden>
  );
}

/** Holds a query for each woman, and so stays out of the renders that every sheet and screen cause. */
export function CaseListScreen() {
  return <CaseList query={useActiveLabours()} />;
}
