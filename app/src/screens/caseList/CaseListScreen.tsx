import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { SyncBanner } from '@components/SyncBanner';
import { Button } from '@components/ui/Button';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { TopHeader } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { useCaseNotices } from '@hooks/queries/useCaseNotices';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { assessmentOf } from '@hooks/useAssessment';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { JoinNotices } from '../members/JoinNotices';
import { CaseCard } from './CaseCard';
import { CaseNoticeCard } from './CaseNoticeCard';
import { mostUrgentFirst } from './caseOrder';
import { useStableOrder } from './useStableOrder';

export function CaseListScreen() {
  const { caseList: words } = useLocale().words;
  const { navigate } = useNavigation();
  const facility = useFacility();
  const now = useNow();
  const query = useActiveLabours();
  const { notices, remove } = useCaseNotices();
  const assessedCases = (query.data ?? []).map((labour) => ({
    caseId: labour.case.id,
    assessment: assessmentOf(labour, now),
  }));
  const { order, isOutOfOrder, sortAgain } = useStableOrder(mostUrgentFirst(assessedCases));

  return (
    <Screen
      isTab
      scrollsItself
      header={
        <TopHeader title={words.title} subtitle={facility.name}>
          {isOutOfOrder && (
            <Button
              size="sm"
              variant="soft"
              icon="sync"
              label={words.sortAgain}
              onPress={sortAgain}
            />
          )}
        </TopHeader>
      }
      banner={<SyncBanner />}
      footer={
        <Button
          grow
          variant={order.length > 0 ? 'soft' : 'primary'}
          icon="add"
          label={words.newCase}
          onPress={() => navigate('NewCase')}
        />
      }>
      <QueryView query={query}>
        {(labours) => (
          <FlatList
            data={[...labours].sort((a, b) => order.indexOf(a.case.id) - order.indexOf(b.case.id))}
            keyExtractor={(labour) => labour.case.id}
            renderItem={({ item }) => <CaseCard labour={item} />}
            ListHeaderComponent={
              notices.length > 0 ? (
                <>
                  {notices.map((notice) => (
                    <CaseNoticeCard
                      key={notice.kind + notice.caseId}
                      notice={notice}
                      onRemove={() => remove(notice)}
                    />
                  ))}
                </>
              ) : null
            }
            ListHeaderComponentStyle={styles.notices}
            ListEmptyComponent={<EmptyMessage icon="labours" message={words.empty} />}
            // Below the labours, so that a notice never pushes an urgent one off the screen.
            ListFooterComponent={JoinNotices}
            contentContainerStyle={[layout.column, layout.page]}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.md } });
