import {
  entriesOf,
  isClosedAsReferred,
  isInfusion,
  outcomeOfCare,
  type Entry,
} from '@lahira/domain';
import { describeDripRate, describeRunningDrip } from '@text/describeDrug';
import { describeRecord } from '@text/describeRecord';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

export function entryFact(entry: Entry, { locale, now }: DocumentData): Fact {
  return fact(locale.format.moment(entry.at, now), describeRecord(entry, locale));
}

/** Every drug. The drip's rates share one line, so that they push no drug off the first page. */
export function drugFacts(documentData: DocumentData): Fact[] {
  const { labour, assessment, locale, now } = documentData;
  const { infusions } = assessment;
  const { letter } = locale.words;
  const mayStillRun = !outcomeOfCare(labour) || isClosedAsReferred(labour);
  const rates = infusions.map(
    (infusion) =>
      `${locale.format.moment(infusion.at, now)}: ${describeDripRate(infusion, locale)}`,
  );
  return [
    fact(letter.dripRunning, mayStillRun ? describeRunningDrip(infusions, locale) : ''),
    ...entriesOf(labour)
      .filter(({ entity, record }) => entity === 'medication' && !isInfusion(record))
      .map((entry) => entryFact(entry, documentData)),
    fact(letter.dripChanges, rates.join('; ')),
  ];
}
