import type { ReactNode } from 'react';
import { WithLabour } from '@components/WithLabour';
import type { LocalLabour } from '@db/localLabour';
import { useOverlays } from '@hooks/useOverlays';
import { EditSheet } from './EditSheet';
import { EntryFlowSheet } from './EntryFlowSheet';
import { EntryKindsSheet } from './EntryKindsSheet';
import type { EditableEntry, EntryFlow } from './steps';

export function useOpenEntry(caseId: string) {
  const { openSheet } = useOverlays();

  function open(render: (labour: LocalLabour, close: () => void) => ReactNode): void {
    openSheet((close) => (
      <WithLabour caseId={caseId}>{(labour) => render(labour, close)}</WithLabour>
    ));
  }

  const add = (flow: EntryFlow) =>
    open((labour, close) => <EntryFlowSheet labour={labour} flow={flow} close={close} />);

  return {
    add,
    /** Asks which kind of entry to add. */
    choose: () =>
      open((labour, close) => <EntryKindsSheet labour={labour} onChoose={add} close={close} />),
    edit: (entry: EditableEntry) =>
      open((labour, close) => <EditSheet labour={labour} entry={entry} close={close} />),
  };
}
