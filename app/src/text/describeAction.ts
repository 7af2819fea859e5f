import { hasTwins, type CaseFields, type Note } from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { describeNote } from './describeNote';
import { nameOfRecipient } from './nameOfRecipient';

/** `Help called` or, where it names its patient, `Ventilation (Baby 2)`. */
export function describeAction(
  { action, patient, text = '' }: Partial<Pick<Note, 'action' | 'patient' | 'text'>>,
  caseRecord: CaseFields,
  words: Words,
): string {
  const name = describeNote({ action, text }, words);
  if (patient === undefined) {
    return name;
  }
  return `${name} (${nameOfRecipient(patient, hasTwins(caseRecord), words)})`;
}
