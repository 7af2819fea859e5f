import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { useFormerMemberEntries } from '@hooks/queries/useFormerMemberEntries';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { FormerMemberCard } from './FormerMemberCard';

export function FormerMemberEntriesScreen() {
  const { formerMemberEntries: words } = useLocale().words;
  const facility = useFacility();

  return (
    <Screen header={<Header title={words.title} subtitle={facility.name} />}>
      <QueryView query={useFormerMemberEntries()}>
        {(cases) =>
          cases.length === 0 ? (
            <EmptyMessage icon="members" message={words.empty} />
          ) : (
            <>
              <Text variant="small" color="textSecondary">
                {words.hint}
              </Text>
              {cases.map(([caseId, entries]) => (
                <FormerMemberCard key={caseId} caseId={caseId} entries={entries} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
