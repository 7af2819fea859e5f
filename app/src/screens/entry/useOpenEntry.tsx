import { WithLabour } from '@components/WithLabour';
import { useOverlays } from '@hooks/useOverlays';
import { EntryFlowSheet } from './EntryFlowSheet';
import { EditSheet } from './EditSheet';
import type { EditableEntry, EntryFlow } from './steps';

export function useOpenEntry(caseId: string) {
  const { openSheet } = useOverlays();
  return {
    add: (flow: EntryFlow) =>
      openSheet((close) => (
        <WithLabour caseId={caseId}>
          {(labour) => <EntryFlowSheet labour={labour} flow={flow} close={close} />}
        </WithLabour>
      )),
    edit: (entry: EditableEntry) =>
      openSheet((close) => (
        <WithLabour caseId={caseId}>
          {(labour) => <EditSheet labour={labour} entry={entry} close={close} />}
        </WithLabour>
      )),
  };
}
