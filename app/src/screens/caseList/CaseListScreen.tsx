import type { Labour } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { SyncBanner } from '@components/SyncBanner';
import { Button } from '@components/ui/Button';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { SectionHeading } from '@components/ui/SectionHeading';
import { useCaseNotices } from '@hooks/queries/useCaseNotices';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { assessmentOf } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { FormerMemberNotices } from '../formerMember/FormerMemberNotices';
import { JoinNotices } from '../members/JoinNotices';
import { CaseCard } from './CaseCard';
import { CaseNoticeCard } from './CaseNoticeCard';
import { inSections } from './caseOrder';
import { sectionOf } from './caseSections';
import { distinctTitles } from './describeWho';
import { HomeHeader } from './HomeHeader';
import { UrgentArrivalSheet } from './UrgentArrivalSheet';
import { useStableOrder } from './useStableOrder';

export function CaseListScreen() {
  const locale = useLocale();
  const { caseList: words, caseSections, arrival } = locale.words;
  const { navigate } = useNavigation();
  const { openSheet } = useOverlays();
  const now = useNow();
  const query = useActiveLabours();
  const { notices, remove } = useCaseNotices();
  const assessedCases = (query.data ?? []).map((labour) => {
    const assessment = assessmentOf(labour, now);
    return { caseId: labour.case.id, assessment, section: sectionOf(assessment) };
  });
  const { order, isOutOfOrder, sortAgain } = useStableOrder(inSections(assessedCases));
  const titleOf = distinctTitles(
    (query.data ?? []).map((labour) => labour.case),
    locale,
  );
  const placeOf = (labour: Labour) => order.findIndex(({ caseId }) => caseId === labour.case.id);

  /** The screen's own title heads the labours while they come first. */
  function headingAt(index: number) {
    const section = order[index]?.section;
    if (section === undefined || section === (order[index - 1]?.section ?? 'labour')) {
      return null;
    }
    return <SectionHeading title={caseSections[section]} />;
  }

  return (
    <Screen
      isTab
      scrollsItself
      header={
        <HomeHeader assessments={assessedCases.map(({ assessment }) => assessment)}>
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
          <FormerMemberNotices />
        </>
      }
      footer={
        <>
          <Button
            grow
            variant="neutral"
            label={arrival.title}
            onPress={() => openSheet((close) => <UrgentArrivalSheet close={close} />)}
          />
          <Button
            grow
            variant={order.length > 0 ? 'soft' : 'primary'}
            icon="add"
            label={words.newCase}
            onPress={() => navigate('NewCase')}
          />
        </>
      }>
      <QueryView query={query}>
        {(labours) => (
          <FlatList
            data={[...labours].sort((a, b) => placeOf(a) - placeOf(b))}
            keyExtractor={(labour) => labour.case.id}
            renderItem={({ item, index }) => (
              <View style={layout.stack}>
                {headingAt(index)}
                <CaseCard labour={item} title={titleOf(item.case)} />
              </View>
            )}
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
            initialNumToRender={5}
            contentContainerStyle={[layout.column, layout.page, styles.list]}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xs, gap: space.sm },
  notices: { gap: space.md },
});
