import {
  entriesOf,
  fetusNumbers,
  isInfusion,
  isNewbornDrug,
  isReferred,
  outcomeOfCare,
  type Entry,
} from '@lahira/domain';
import { describeAmountGiven, describeRunningDrip } from '@text/describeDrug';
import { describeRecord } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

export function entryFact(entry: Entry, { locale, now }: DocumentData): Fact {
  return fact(locale.format.moment(entry.at, now), describeRecord(entry, locale));
}

/** These drugs on one line, each with its time. */
export function describeDrugs(drugs: Entry[], { locale, now }: DocumentData): string {
  return drugs
    .map((drug) => joinParts([describeRecord(drug, locale), locale.format.moment(drug.at, now)]))
    .join('; ');
}

/** A drug's entry names no baby, so with twins the label says that. */
export function newbornDrugsFact(drugs: Entry[], documentData: DocumentData): Fact {
  const { drugsForBaby, drugsForEitherTwin } = documentData.locale.words.letter;
  const hasTwins = fetusNumbers(documentData.labour.case).length > 1;
  return fact(hasTwins ? drugsForEitherTwin : drugsForBaby, describeDrugs(drugs, documentData));
}

/** All her drugs. The drip's rates share one line, so that they push no drug off the first page. */
export function drugFacts(documentData: DocumentData): Fact[] {
  const { labour, assessment, locale, now } = documentData;
  const { dripChanges, infusions } = assessment;
  const { letter } = locale.words;
  const mayStillRun = !outcomeOfCare(labour) || isReferred(labour);
  const changes = dripChanges.map(
    ({ at, medication }) =>
      `${locale.format.moment(at, now)}: ${describeAmountGiven(medication, locale)}`,
  );
  return [
    fact(letter.dripRunning, mayStillRun ? describeRunningDrip(dripChanges, locale) : ''),
    ...entriesOf(labour)
      .filter(({ entity, record }) => entity === 'medication' && !isInfusion(record))
      .filter((entry) => !isNewbornDrug(entry, labour))
      .map((entry) => entryFact(entry, documentData)),
    // With no rate or stop, this line would only repeat the bags above.
    fact(letter.dripChanges, infusions.length > 0 ? changes.join('; ') : ''),
  ];
}
