import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import type { LocalLabour } from '@db/localLabour';
import { useBegunBeforeClosing } from '@hooks/queries/useFormStart';
import { useLabour } from '@hooks/queries/useLabours';
import { useColleagueEnding } from '@hooks/useColleagueEnding';
import { useLocale } from '@hooks/useLocale';
import { EmptyMessage } from './ui/EmptyMessage';
import { Header } from './ui/Header';
import { QueryView } from './ui/QueryView';
import { Screen } from './ui/Screen';
import { StandingNoticeContext } from './ui/StandingNotice';

interface Props {
  caseId: string;
  children(labour: LocalLabour): ReactNode;
}

/** Tells her of a deletion, or of a closing that came while this screen or sheet was open. */
function WithEndingNotice({ labour, children }: PropsWithChildren<LabourProps>) {
  const { endedCase } = useLocale().words;
  const ending = useColleagueEnding(labour);
  const wasActive = useBegunBeforeClosing(labour);

  let message: string | undefined;
  if (ending && labour.case.deleted) {
    message = `${ending} ${endedCase.savingRestores}`;
  } else if (ending && wasActive) {
    message = `${ending} ${endedCase.savesLate}`;
  }
  return <StandingNoticeContext value={message}>{children}</StandingNoticeContext>;
}

/** Gives a screen or a sheet its labour, kept up to date, with its loading and error states. */
export function WithLabour({ caseId, children }: Props) {
  const query = useLabour(caseId);
  const { partograph } = useLocale().words;
  if (query.data && !query.error) {
    return <WithEndingNotice labour={query.data}>{children(query.data)}</WithEndingNotice>;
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
