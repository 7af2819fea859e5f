import {
  entriesOf,
  isLastingRisk,
  isReferred,
  isUnresolved,
  outcomeOfCare,
  REFERRAL_CHECKLIST,
  referralDecisionOf,
  type Warning,
} from '@lahira/domain';
import { describeDeaths } from '@text/describeBirth';
import { describeDiagnosis } from '@text/describeCase';
import { describeEscorts } from '@text/describeEscorts';
import { describeField } from '@text/describeField';
import { describePossibleDuplicates } from '@text/describePossibleDuplicates';
import { describeUnknownRecords } from '@text/describeUnknownRecords';
import { liveBirthsOf } from '../birthLetter/birthLetterFacts';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';
import { birthFacts } from './birthFacts';
import { drugFacts, entryFact } from './drugFacts';
import { filled, referrerOf, section, timedSection, type Letter } from './letter';
import { patientFacts } from './patientFacts';
import { readingFacts } from './readingFacts';
import { resultFacts } from './resultFacts';
import { warningFact } from './warningFact';

function referralFacts(documentData: DocumentData): Fact[] {
  const { labour, locale, nameOf } = documentData;
  const { fields, codes } = locale.words;
  const { referral } = labour;
  const diagnosis = fact(
    fields.icdTitle,
    describeDiagnosis(referral) || describeDiagnosis(outcomeOfCare(labour)),
  );
  if (!isReferred(labour)) {
    return [diagnosis];
  }
  const ticks = REFERRAL_CHECKLIST.map((item) => ({
    name: codes[item],
    isTicked: referral?.checklist?.includes(item) ?? false,
  }));
  // The answer outlasts a birth that is taken back.
  const babyGoesAlong = liveBirthsOf(labour).length > 0 ? referral?.babyGoesAlong : undefined;
  return [
    fact(fields.destination, referral?.destination),
    fact(fields.acceptedBy, referral?.acceptedBy),
    fact(fields.referralReason, referral?.referralReason),
    diagnosis,
    fact(fields.decidedAt, describeField('referral', 'decidedAt', referral?.decidedAt, locale)),
    fact(fields.leftAt, describeField('referral', 'leftAt', referral?.leftAt, locale)),
    fact(fields.escort, referral?.escort ?? describeEscorts(labour, nameOf)),
    fact(fields.babyGoesAlong, describeField('referral', 'babyGoesAlong', babyGoesAlong, locale)),
    { label: fields.checklist, value: '', ticks },
  ];
}

/** Her referral or, where nobody has decided on one, a summary that its writer signs. */
export function motherLetter(documentData: DocumentData): Letter {
  const { labour, assessment, locale, now } = documentData;
  const { referral, letter, entities, fields, codes, duplicate } = locale.words;
  const decision = referralDecisionOf(labour);
  const deaths = describeDeaths(labour, locale).map((death) => fact(letter.death, death));
  const notes = entriesOf(labour).filter(({ entity }) => entity === 'note');
  const unresolved = assessment.warnings.filter(isUnresolved);
  const resolved = assessment.warnings.filter(
    (warning) => !isUnresolved(warning) && !isLastingRisk(warning),
  );
  const toFact = (warning: Warning) => warningFact(warning, documentData);

  return {
    title: decision ? referral.title : letter.summaryTitle,
    referral: section(decision ? entities.referral : '', [
      ...deaths,
      ...referralFacts(documentData),
    ]),
    sections: filled([
      section(referral.patient, patientFacts(documentData)),
      section(referral.openWarnings, [
        ...unresolved.map(toFact),
        fact(duplicate.check, describePossibleDuplicates(labour, now, locale)),
        fact(referral.incomplete, describeUnknownRecords(labour, now, locale)),
      ]),
      timedSection(letter.drugs, drugFacts(documentData)),
      section(referral.lastObservations, readingFacts(documentData)),
      section(letter.delivery, birthFacts(documentData)),
      timedSection(
        letter.notes,
        notes.map((note) => entryFact(note, documentData)),
      ),
      section(referral.resolvedWarnings, resolved.map(toFact)),
      section(letter.result, resultFacts(documentData)),
    ]),
    listsAllFreeText: true,
    signsAs: decision ? fields.referredBy : codes.midwife,
    signatory: decision ? referrerOf(decision, documentData) : documentData.midwife,
  };
}
