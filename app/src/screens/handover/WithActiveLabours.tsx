import type { ReactNode } from 'react';
import { Header } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import type { LocalLabour } from '@db/localLabour';
import { useActiveLabours } from '@hooks/queries/useLabours';

interface Props {
  title: string;
  children(labours: LocalLabour[]): ReactNode;
}

/** Stands in for a screen until the active labours have been read. */
export function WithActiveLabours({ title, children }: Props) {
  const query = useActiveLabours();
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
