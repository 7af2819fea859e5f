import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { useHandedOver } from '@hooks/queries/useHandedOver';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { HandedOverCard } from './HandedOverCard';

export function HandedOverScreen() {
  const { handedOver: words } = useLocale().words;
  const facility = useFacility();

  return (
    <Screen header={<Header title={words.title} subtitle={facility.name} />}>
      <QueryView query={useHandedOver()}>
        {(cases) =>
          cases.length === 0 ? (
            <EmptyMessage icon="members" message={words.empty} />
          ) : (
            <>
              <Text variant="small" color="textSecondary">
                {words.hint}
              </Text>
              {cases.map(([caseId, entries]) => (
                <HandedOverCard key={caseId} caseId={caseId} entries={entries} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
