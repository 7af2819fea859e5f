import { twinNumberOf, type CaseFields, type Due } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { nameOfType } from './describeReading';
import { describeWait } from './describeTime';

/** An observation, and how long until it is due or since it was: `FHR in 5 min`. */
export function describeDue(due: Due, caseRecord: CaseFields, now: number, locale: Locale): string {
  const name = nameOfType(due.type, locale.words, twinNumberOf(caseRecord, due.fetus));
  return `${name} ${describeWait(due.at - now, locale)}`;
}
