import { hasLeft } from '@lahira/domain';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { CardList } from '@components/ui/CardList';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { SectionHeading } from '@components/ui/SectionHeading';
import type { LocalLabour } from '@db/localLabour';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { JoinNotices } from '../members/JoinNotices';
import { CaseCard } from './CaseCard';
import { distinctTitles } from './describeWho';
import { LeftCard } from './LeftCard';
import type { ListedLabour } from './useListedLabours';

interface Props {
  ref: Ref<FlatList>;
  /** Those that the filter hides too, so that a woman's title is the same with and without it. */
  labours: LocalLabour[];
  rows: ListedLabour[];
  header: ReactElement | null;
}

export function CaseCards({ ref, labours, rows, header }: Props) {
  const locale = useLocale();
  const { caseList, caseSections, duty } = locale.words;
  const titleOf = distinctTitles(
    labours.map((labour) => labour.case),
    locale,
  );

  /** The labours need no heading while they come first. */
  function headingAt(index: number) {
    const section = rows[index]?.section;
    if (section === undefined || section === (rows[index - 1]?.section ?? 'labour')) {
      return null;
    }
    return <SectionHeading title={caseSections[section]} />;
  }

  return (
    <CardList
      ref={ref}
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
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyMessage
          icon="labours"
          message={labours.length > 0 ? duty.noneMine : caseList.empty}
        />
      }
      // Below the labours, so that a notice never pushes an urgent one off the screen.
      ListFooterComponent={JoinNotices}
      initialNumToRender={5}
      windowSize={5}
      gap={space.sm}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space.xs } });
