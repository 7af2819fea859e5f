import type { ComponentType, ReactNode } from 'react';
import type { LocalLabour } from '@db/localLabour';
import { useLabour } from '@hooks/queries/useLabours';
import { useLocale } from '@hooks/useLocale';
import { Header } from './ui/Header';
import { QueryView } from './ui/QueryView';
import { EmptyMessage } from './ui/EmptyMessage';
import { Screen } from './ui/Screen';

interface Props {
  caseId: string;
  children(labour: LocalLabour): ReactNode;
}

/** Gives a screen or a sheet its labour, kept up to date, with its loading and error states. */
export function WithLabour({ caseId, children }: Props) {
  const query = useLabour(caseId);
  const { partograph } = useLocale().words;
  if (query.data && !query.error) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={partograph.title} />}>
      <QueryView query={query}>
        {() => <EmptyMessage icon="sync" message={partograph.notOnPhone} />}
      </QueryView>
    </Screen>
  );
}

export interface LabourProps {
  labour: LocalLabour;
}

/** A screen about one case: its route names the case, and it is given the labour. */
export function caseScreen(Content: ComponentType<LabourProps>) {
  return function CaseScreen({ route }: { route: { params: { caseId: string } } }) {
    return (
      <WithLabour caseId={route.params.caseId}>
        {(labour) => <Content key={labour.case.id} labour={labour} />}
      </WithLabour>
    );
  };
}
