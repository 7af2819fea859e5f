import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { SyncBanner } from '@components/SyncBanner';
import { Button } from '@components/ui/Button';
import { TopHeader } from '@components/ui/Header';
import { Loaded } from '@components/ui/Loaded';
import { Placard } from '@components/ui/Placard';
import { Screen } from '@components/ui/Screen';
import { useWard } from '@context/WardContext';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { judgementOf } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { layout } from '@theme/layout';
import { CaseCard } from './CaseCard';
import { useSteadyOrder } from './useSteadyOrder';
import { mostUrgentFirst } from './wardOrder';

export function CaseListScreen() {
  const { caseList: words } = useLocale().words;
  const { navigate } = useNavigation();
  const { facility } = useWard();
  const now = useNow();
  const query = useActiveLabours();
  const ranked = (query.data ?? []).map((labour) => ({
    caseId: labour.case.id,
    judgement: judgementOf(labour, now),
  }));
  const { order, isOutOfOrder, sortAgain } = useSteadyOrder(mostUrgentFirst(ranked));

  return (
    <Screen
      isTab
      scrollsItself
      header={
        <TopHeader title={words.title} subtitle={facility.name}>
          {isOutOfOrder && (
            <Button isSmall tone="calm" icon="sync" label={words.sortAgain} onPress={sortAgain} />
          )}
        </TopHeader>
      }
      banner={<SyncBanner />}
      footer={
        <Button
          grows
          tone={order.length > 0 ? 'calm' : 'action'}
          icon="add"
          label={words.newCase}
          onPress={() => navigate('NewCase')}
        />
      }>
      <Loaded query={query}>
        {(labours) => (
          <FlatList
            data={order.flatMap((caseId) => labours.filter((labour) => labour.case.id === caseId))}
            keyExtractor={(labour) => labour.case.id}
            renderItem={({ item }) => <CaseCard labour={item} />}
            ListEmptyComponent={<Placard icon="labours" message={words.empty} />}
            contentContainerStyle={[layout.column, layout.page]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
