import { DAY, localDay, startOfLocalDay, TEXT_LIMITS, toIso } from '@lahira/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@components/ui/CardList';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { TopHeader } from '@components/ui/Header';
import { Input } from '@components/ui/Input';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { TimeInput } from '@components/ui/TimeInput';
import type { HistoryChoices } from '@db/historyChoices';
import { useHistory } from '@hooks/queries/useHistory';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';
import { HistoryCard } from './HistoryCard';
import { ChosenFilters, FilterButton } from './HistoryFilters';

export function HistoryScreen() {
  const {
    timeZone,
    words: { history: words },
  } = useLocale();
  const [search, setSearch] = useState('');
  const [from, setFrom] = useState('');
  const [until, setUntil] = useState('');
  const [choices, setChoices] = useState<HistoryChoices>({});
  const isFiltered = [search, from, until, ...Object.values(choices)].some(Boolean);

  const startOfDay = (picked: string, daysOn: number) =>
    picked
      ? toIso(startOfLocalDay(localDay(Date.parse(picked), timeZone), timeZone) + daysOn * DAY)
      : undefined;
  const history = useHistory({
    ...choices,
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
      <ChosenFilters choices={choices} onChange={setChoices} />
    </View>
  );
  const nothing = (
    <EmptyMessage icon="history" message={isFiltered ? words.noMatch : words.empty} />
  );

  return (
    <Screen
      isTab
      scrollsItself
      header={
        <TopHeader title={words.title}>
          <FilterButton choices={choices} onChange={setChoices} />
        </TopHeader>
      }>
      <CardList
        data={history.data}
        keyExtractor={(labour) => labour.case.id}
        renderItem={({ item }) => <HistoryCard labour={item} />}
        ListHeaderComponent={filters}
        ListEmptyComponent={<QueryView query={history}>{() => nothing}</QueryView>}
        onEndReached={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
        initialNumToRender={5}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}
