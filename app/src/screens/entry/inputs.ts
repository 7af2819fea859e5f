import type { ObservationType } from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { codeInput, numberInput, type EntryInput } from '@observations/inputs';
import { viewOf } from '@observations/observationViews';

export type EntryKind = ObservationType | 'oxytocin' | 'drug' | 'note';

export function isObservationKind(kind: EntryKind): kind is ObservationType {
  return kind !== 'oxytocin' && kind !== 'drug' && kind !== 'note';
}

export function inputsOf(kind: EntryKind, words: Words): EntryInput[] {
  const { entry, units } = words;
  switch (kind) {
    case 'oxytocin':
      return [
        numberInput('doseUnitsPerL', 'oxytocinUnitsPerL', entry.units, {
          midpoint: 10,
          increment: 0.5,
          keys: [2.5, 5, 10, 20],
        }),
        numberInput('dropsPerMin', 'oxytocinDrops', entry.drops, {
          caption: units.drops,
          midpoint: 30,
          keys: [4, 8, 10, 12, 15, 16, 20, 24, 28, 30, 32, 40, 45, 60],
        }),
        codeInput('bagMl', entry.bag, ['', '500', '250'], (ml) =>
          ml ? `${ml} mL` : entry.perLitre,
        ),
      ];
    case 'drug':
      return [
        { control: 'text', name: 'name', label: entry.drugName },
        { control: 'text', name: 'dose', label: words.fields.dose },
      ];
    case 'note':
      return [{ control: 'text', name: 'text', label: entry.noteText, multiline: true }];
    default:
      return viewOf(kind).inputs(words);
  }
}
