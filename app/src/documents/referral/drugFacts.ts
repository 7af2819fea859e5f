import {
  entriesOf,
  groupBy,
  hasMotherDied,
  hasTwins,
  isInfusion,
  isNewbornDrug,
  isReferred,
  outcomeOfCare,
  type Entry,
  type Labour,
} from '@lahira/domain';
import { describeAmountGiven, describeMedication, describeRunningDrip } from '@text/describeDrug';
import { describeRecord } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';

type DrugEntry = Extract<Entry, { entity: 'medication' }>;

export function entryFact(entry: Entry, { labour, locale, now }: DocumentData): Fact {
  return fact(locale.format.moment(entry.at, now), describeRecord(entry, locale, labour.case));
}

/** The oldest first. */
export function drugEntriesOf(labour: Labour): DrugEntry[] {
  return entriesOf(labour).filter((entry) => entry.entity === 'medication');
}

/** One patient's drugs on one line, each with its time. */
export function describeDrugs(drugs: DrugEntry[], { locale, now }: DocumentData): string {
  return drugs
    .map(({ record, at }) =>
      joinParts([describeMedication(record, locale), locale.format.moment(at, now)]),
    )
    .join('; ');
}

function labelOfNewbornDrugs(
  patient: number | undefined,
  { labour, locale }: DocumentData,
): string {
  const { drugsForBaby, drugsForTwin, drugsForEitherTwin } = locale.words.letter;
  if (!hasTwins(labour.case)) {
    return drugsForBaby;
  }
  return patient === undefined ? drugsForEitherTwin : drugsForTwin(patient);
}

/** A line for each baby's drugs, and one for those that name neither twin. */
export function newbornDrugFacts(drugs: DrugEntry[], documentData: DocumentData): Fact[] {
  const byLabel = groupBy(drugs, ({ record }) => labelOfNewbornDrugs(record.patient, documentData));
  return [...byLabel].map(([label, own]) => fact(label, describeDrugs(own, documentData)));
}

/** All her drugs. The drip's rates share one line, so that they push no drug off the first page. */
export function drugFacts(documentData: DocumentData): Fact[] {
  const { labour, assessment, locale, now } = documentData;
  const { dripChanges, infusions } = assessment;
  const { letter } = locale.words;
  const outcome = outcomeOfCare(labour);
  const mayStillRun = !outcome || (isReferred(labour) && !hasMotherDied(outcome));
  const changes = dripChanges.map(
    ({ at, medication }) =>
      `${locale.format.moment(at, now)}: ${describeAmountGiven(medication, locale)}`,
  );
  return [
    fact(letter.dripRunning, mayStillRun ? describeRunningDrip(dripChanges, locale) : ''),
    ...drugEntriesOf(labour)
      .filter(({ record }) => !isInfusion(record))
      .filter((entry) => !isNewbornDrug(entry, labour))
      .map((entry) => entryFact(entry, documentData)),
    // With no rate or stop, this line would only repeat the bags above.
    fact(letter.dripChanges, infusions.length > 0 ? changes.join('; ') : ''),
  ];
}
