import {
  isReadingOrDrug,
  possibleDuplicatesOf,
  toEntry,
  type EntityRecord,
  type PossibleDuplicate,
} from '@lahira/domain';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import type { LocalLabour } from '@db/localLabour';
import type { Draft } from '@db/saveDrafts';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { describeCase } from '@text/describeCase';
import { describeRecord } from '@text/describeRecord';

/** Asks whether two midwives' entries were one event, and stores the answer for every phone. */
export function useDuplicates(labour: LocalLabour) {
  const locale = useLocale();
  const { words, format } = locale;
  const { nameOf } = useColleagues();
  const { save, offerUndo } = useSave(labour.case.id);
  const dialogs = useDialogs();

  /** True if it was one. Left unanswered, both entries count and the question stays. */
  async function askIfOne({ kept, extra }: PossibleDuplicate): Promise<boolean> {
    const description = describeRecord(kept, locale, labour.case);
    const wasOne = await dialogs.ask({
      title: words.duplicate.title,
      subtitle: describeCase(labour.case, words),
      details: (
        <Card isList>
          {[kept, extra].map((entry) => (
            <ListRow
              key={entry.record.id}
              title={describeRecord(entry, locale, labour.case)}
              detail={nameOf(entry.record.recordedBy)}
              trailing={<Text variant="value">{format.clock(entry.at)}</Text>}
            />
          ))}
        </Card>
      ),
      message: words.duplicate.message(description, nameOf(kept.record.recordedBy)),
      yes: words.duplicate.one,
      no: words.duplicate.two,
    });
    if (wasOne === undefined) {
      return false;
    }

    const { entity, record: before } = extra;
    const separateFrom = [...(before.separateFrom ?? []), kept.record.id];
    const saved = await save({
      entity,
      before,
      fields: wasOne ? { deleted: true, duplicateOf: kept.record.id } : { separateFrom },
    } as Draft);
    if (wasOne) {
      offerUndo(words.duplicate.countedOnce(description), saved);
    }
    return wasOne;
  }

  /** Asks about an entry that she has just saved, if need be. True if her answer deleted it. */
  async function dropsAsDuplicate(saved: EntityRecord): Promise<boolean> {
    const entry = toEntry(saved);
    const [pair] = entry && isReadingOrDrug(entry) ? possibleDuplicatesOf(entry, labour) : [];
    if (!pair) {
      return false;
    }
    const wasOne = await askIfOne(pair);
    return wasOne && pair.extra === entry;
  }

  return { askIfOne, dropsAsDuplicate };
}
