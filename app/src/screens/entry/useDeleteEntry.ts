import type { EntityRecord, Labour } from '@lahira/domain';
import { useDialogs } from '@components/ui/useDialogs';
import type { Draft } from '@db/saveDrafts';
import { useSave, type Saved } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { describeRecord } from '@text/describeRecord';

/** Deletes an entry once she has confirmed it. Undefined means that she backed out. */
export function useDeleteEntry(labour: Labour) {
  const locale = useLocale();
  const { words } = locale;
  const { save } = useSave(labour.case.id);
  const dialogs = useDialogs();

  return async (entry: EntityRecord): Promise<Saved | undefined> => {
    const agrees = await dialogs.confirm({
      title: words.entry.deleteTitle,
      subtitle: describeRecord(entry, locale, labour.case),
      message: words.entry.deleteMessage,
      yes: words.common.delete,
    });
    const deletion = { entity: entry.entity, before: entry.record, fields: { deleted: true } };
    return agrees ? save(deletion as Draft) : undefined;
  };
}
