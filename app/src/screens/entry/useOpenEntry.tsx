import { useOpenCaseSheet } from '@components/useOpenCaseSheet';
import { EditSheet } from './EditSheet';
import { EntryFlowSheet } from './flow/EntryFlowSheet';
import { EntryKindsSheet } from './EntryKindsSheet';
import type { EditableEntry, EntryFlow } from './steps';

export function useOpenEntry(caseId: string) {
  const openCaseSheet = useOpenCaseSheet();
  const add = (flow: EntryFlow) =>
    openCaseSheet(caseId, (props) => <EntryFlowSheet {...props} flow={flow} />);

  return {
    add,
    /** Asks which kind of entry to add. */
    choose: () => openCaseSheet(caseId, (props) => <EntryKindsSheet {...props} onChoose={add} />),
    edit: (entry: EditableEntry) =>
      openCaseSheet(caseId, (props) => <EditSheet {...props} entry={entry} />),
  };
}
