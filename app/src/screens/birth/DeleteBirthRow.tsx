import type { Birth } from '@lahira/domain';
import { ListRow } from '@components/ui/ListRow';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { describeRecord } from '@text/describeRecord';
import { useDeleteEntry } from '../entry/useDeleteEntry';

/** For a stray tap on Baby born that she notices after Undo has gone. */
export function DeleteBirthRow({ labour, birth }: LabourProps & { birth: Birth }) {
  const locale = useLocale();
  const { words } = locale;
  const { offerUndo } = useSave(labour.case.id);
  const deleteEntry = useDeleteEntry(labour);

  const remove = useAction(async () => {
    const entry = { entity: 'birth', record: birth } as const;
    const saved = await deleteEntry(entry);
    if (saved) {
      offerUndo(words.entry.deleted(describeRecord(entry, locale, labour.case)), saved);
    }
  });

  return <ListRow title={words.mistakenBirth.delete} onPress={remove.run} />;
}
