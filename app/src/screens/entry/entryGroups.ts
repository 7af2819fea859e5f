import { babiesHere, isAfterBirth, type Labour, type Stage } from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { typesIn } from '@observations/observationViews';
import type { EntryKind } from './inputs';

interface EntryGroup {
  title: string;
  kinds: EntryKind[];
}

/** Every kind of entry that she can add at this stage, the most used group first. */
export function entryGroupsOf(labour: Labour, stage: Stage, words: Words): EntryGroup[] {
  const { quickAdd, entryTime } = words;
  const mother = { title: quickAdd.mother, kinds: typesIn('mother') };
  const care: EntryGroup = { title: quickAdd.care, kinds: ['oxytocin', 'drug', 'note'] };
  const baby =
    babiesHere(labour).length > 0 ? [{ title: quickAdd.baby, kinds: typesIn('baby') }] : [];

  if (!isAfterBirth(stage)) {
    return [{ title: quickAdd.labour, kinds: typesIn('labour') }, mother, ...baby, care];
  }
  return [
    { ...mother, kinds: [...typesIn('afterBirth'), ...mother.kinds] },
    ...baby,
    care,
    { title: entryTime.beforeBirth, kinds: typesIn('labour') },
  ];
}
