import {
  entriesOf,
  isClosedAsReferred,
  isDripRunning,
  isInfusion,
  outcomeOfCare,
  type Entry,
  type Infusion,
} from '@lahira/domain';
import { describeRecord } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

export function entryFact(entry: Entry, { locale, now }: DocumentData): Fact {
  return fact(locale.format.moment(entry.at, now), describeRecord(entry, locale));
}

function describeRate({ unitsPerL, dropsPerMin }: Infusion, { locale }: DocumentData): string {
  const { words, format } = locale;
  if (dropsPerMin === 0) {
    return words.readings.stopped;
  }
  return joinParts(
    [
      unitsPerL !== undefined && `${format.number(unitsPerL)} U/L`,
      `${dropsPerMin} ${words.units.drops}`,
    ],
    ', ',
  );
}

/** The drip as the last of these entries left it, or empty if it was not running. */
export function describeRunningDrip(infusions: Infusion[], documentData: DocumentData): string {
  const { words, format } = documentData.locale;
  const last = infusions.at(-1);
  if (!last || !isDripRunning(infusions)) {
    return '';
  }
  return joinParts([
    `${words.types.oxytocin} ${describeRate(last, documentData)}`,
    words.readings.since(format.moment(last.at, documentData.now)),
  ]);
}

/** Every drug. The drip's rates share one line, so that they push no drug off the first page. */
export function drugFacts(documentData: DocumentData): Fact[] {
  const { labour, assessment, locale, now } = documentData;
  const { infusions } = assessment;
  const { letter } = locale.words;
  const mayStillRun = !outcomeOfCare(labour) || isClosedAsReferred(labour);
  const rates = infusions.map(
    (infusion) =>
      `${locale.format.moment(infusion.at, now)}: ${describeRate(infusion, documentData)}`,
  );
  return [
    fact(letter.dripRunning, mayStillRun ? describeRunningDrip(infusions, documentData) : ''),
    ...entriesOf(labour)
      .filter(({ entity, record }) => entity === 'medication' && !isInfusion(record))
      .map((entry) => entryFact(entry, documentData)),
    fact(letter.dripChanges, rates.join('; ')),
  ];
}
