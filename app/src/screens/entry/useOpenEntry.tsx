import { WithLabour } from '@components/WithLabour';
import { useOverlays } from '@hooks/useOverlays';
import { ChainSheet } from './ChainSheet';
import { EditSheet } from './EditSheet';
import type { Chain, EditableEntry } from './steps';

export function useOpenEntry(caseId: string) {
  const { openSheet } = useOverlays();
  return {
    add: (chain: Chain) =>
      openSheet((close) => (
        <WithLabour caseId={caseId}>
          {(labour) => <ChainSheet labour={labour} chain={chain} close={close} />}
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
