import { entriesOf } from '@lahira/domain';
import { Sheet } from '@components/ui/Sheet';
import { useOpenCaseSheet } from '@components/useOpenCaseSheet';
import { useLocale } from '@hooks/useLocale';
import { describeCase } from '@text/describeCase';
import { EntryCard } from './EntryCard';

/** Opens a sheet with the entries that she tapped. */
export function useShowEntries(caseId: string): (ids: string[]) => void {
  const openCaseSheet = useOpenCaseSheet();
  const { words } = useLocale();

  return (ids) => {
    if (ids.length === 0) {
      return;
    }
    openCaseSheet(caseId, ({ labour, close }) => (
      <Sheet
        title={words.entry.details}
        subtitle={describeCase(labour.case, words)}
        onClose={close}>
        {entriesOf(labour)
          .filter(({ record }) => ids.includes(record.id))
          .map((entry) => (
            <EntryCard key={entry.record.id} labour={labour} entry={entry} close={close} />
          ))}
      </Sheet>
    ));
  };
}
