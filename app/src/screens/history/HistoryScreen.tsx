import { DAY, localDay, startOfLocalDay, TEXT_LIMITS, toIso } from '@lahira/domain';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { TopHeader } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Screen } from '@components/ui/Screen';
import { Input } from '@components/ui/Input';
import { TimeInput } from '@components/ui/TimeInput';
import { useHistory } from '@hooks/queries/useHistory';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';
import { HistoryCard } from './HistoryCard';

export function HistoryScreen() {
  const {
    timeZone,
    words: { history: words },
  } = useLocale();
  const [search, setSearch] = useState('');
  const [from, setFrom] = useState('');
  const [until, setUntil] = useState('');

  const startOfDay = (picked: string, daysOn: number) =>
    picked
      ? toIso(startOfLocalDay(localDay(Date.parse(picked), timeZone), timeZone) + daysOn * DAY)
      : undefined;
  const history = useHistory({
    search,
    admittedFrom: startOfDay(from, 0),
    admittedBefore: startOfDay(until, 1),
  });

  const dateBox = {
    grow: true,
    canClear: true,
    mode: 'date',
    placeholder: words.anyDate,
  } as const;
  const filters = (
    <View style={layout.stack}>
      <Input
        icon="search"
        label={words.search}
        value={search}
        onChangeText={setSearch}
        maxLength={TEXT_LIMITS.line}
        returnKeyType="search"
      />
      <View style={layout.columns}>
        <TimeInput {...dateBox} label={words.from} value={from} onChange={setFrom} />
        <TimeInput {...dateBox} label={words.until} value={until} onChange={setUntil} />
      </View>
    </View>
  );
  const nothing = (
    <EmptyMessage icon="history" message={search || from || until ? words.noMatch : words.empty} />
  );

  return (
    <Screen isTab scrollsItself header={<TopHeader title={words.title} />}>
      <FlatList
        data={history.data}
        keyExtractor={(labour) => labour.case.id}
        renderItem={({ item }) => <HistoryCard labour={item} />}
        ListHeaderComponent={filters}
        ListEmptyComponent={<QueryView query={history}>{() => nothing}</QueryView>}
        onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
        initialNumToRender={5}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.page]}
      />
    </Screen>
  );
}
