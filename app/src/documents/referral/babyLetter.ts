import {
  babyOf,
  entriesOf,
  hasTwins,
  isNewbornDrug,
  mayBeForBaby,
  minuteOf,
  newbornOf,
  notedPlaceOf,
  outcomeOfCare,
  splitByBaby,
  type Birth,
  type CareAction,
  type Labour,
  type Note,
  type Warning,
} from '@lahira/domain';
import { describeMotherDeath, nameOfTwin } from '@text/describeBirth';
import {
  describeAddress,
  describePregnancy,
  describeRisks,
  nameOfPatient,
} from '@text/describeCase';
import { describeField, describeFieldValue } from '@text/describeField';
import { describePossibleDuplicates } from '@text/describePossibleDuplicates';
import { describeUnknownRecords } from '@text/describeUnknownRecords';
import { joinParts } from '@utils/joinParts';
import { babyFacts } from '../babyFacts';
import { describeMembranes } from '../describeMembranes';
import type { DocumentData } from '../documentData';
import { fact, type Fact } from '../html/blocks';
import { deliveryFacts } from './birthFacts';
import { describeDrugs, drugEntriesOf, entryFact, newbornDrugFacts } from './drugFacts';
import { filled, referrerOf, section, timedSection, type Letter } from './letter';
import { describeBloodGroup } from './patientFacts';
import { describeLatest } from './readingFacts';
import { warningFact } from './warningFact';

const REFERRAL_FIELDS = [
  'destination',
  'acceptedBy',
  'referralCause',
  'referredAt',
  'escort',
] as const;
const FINDING_TYPES = ['baby_temp', 'baby_breathing', 'baby_check'] as const;
const MOTHERS_ACTIONS: CareAction[] = [
  'left_side',
  'catheter',
  'massage',
  'bimanual_compression',
  'manual_removal',
];

function identityFacts(birth: Birth, { labour, locale: { words } }: DocumentData): Fact[] {
  const { gestationWeeks } = labour.case;
  const name = birth.babyName ?? words.letter.babyOf(nameOfPatient(labour.case, words));
  return [
    fact(words.letter.name, joinParts([name, nameOfTwin(labour.case, birth.fetus, words)])),
    fact(
      words.fields.gestationWeeks,
      gestationWeeks ? `${gestationWeeks} ${words.units.weeks}` : '',
    ),
  ];
}

function mothersDrugsBefore(time: number, labour: Labour) {
  return drugEntriesOf(labour)
    .filter(({ at }) => at < time)
    .filter((drug) => !isNewbornDrug(drug, labour));
}

/** A warning from the labour, unless it is about the other twin's heart rate. */
function bearsOnBaby(warning: Warning, { fetus, birthAt }: Birth): boolean {
  if (warning.ruleCode === 'admission_risk' || newbornOf(warning) !== undefined) {
    return false;
  }
  const isAboutOtherTwin = (babyOf(warning) ?? fetus) !== fetus;
  return !isAboutOtherTwin && warning.first.at <= minuteOf(birthAt);
}

/** What of the pregnancy and the labour bears on the baby. */
function motherFacts(birth: Birth, documentData: DocumentData): Fact[] {
  const { labour, assessment, locale, now } = documentData;
  const { words } = locale;
  const { fields } = words;
  const bornAt = minuteOf(birth.birthAt);
  const warnings = assessment.warnings
    .flatMap(splitByBaby)
    .filter((warning) => bearsOnBaby(warning, birth));
  const drugs = mothersDrugsBefore(bornAt, labour);
  return [
    fact(fields.patientName, nameOfPatient(labour.case, words)),
    fact(words.letter.death, describeMotherDeath(outcomeOfCare(labour), locale)),
    fact(words.referral.pregnancy, describePregnancy(labour.case, words)),
    fact(fields.riskFactors, describeRisks(labour.case, words)),
    fact(fields.bloodGroup, describeBloodGroup(documentData)),
    fact(fields.contactPhone, labour.referral?.contactPhone),
    fact(fields.mrn, labour.case.mrn),
    fact(fields.jknNumber, labour.case.jknNumber),
    fact(fields.address, describeAddress(labour.case)),
    fact(fields.membranes, describeMembranes(documentData)),
    fact(words.types.liquor, describeLatest('liquor', 1, documentData)),
    ...warnings.map((warning) => warningFact(warning, documentData)),
    fact(words.letter.drugsBeforeBirth, describeDrugs(drugs, documentData)),
    fact(words.duplicate.check, describePossibleDuplicates(labour, now, locale, drugs)),
    fact(fields.place, describeFieldValue(notedPlaceOf(birth, labour), locale)),
    ...deliveryFacts(['stage1', 'stage2'], documentData),
  ];
}

/** The delivery notes ask these once, however many babies there are. */
function newbornAnswers(documentData: DocumentData): Fact[] {
  const { labour, locale } = documentData;
  const answers = deliveryFacts(['newborn'], documentData);
  if (!hasTwins(labour.case)) {
    return answers;
  }
  return answers.map(({ label, value }) => fact(locale.words.letter.ofEitherTwin(label), value));
}

function mayBeAboutBaby({ patient, action, notedAt }: Note, { fetus, birthAt }: Birth): boolean {
  if (patient !== undefined) {
    return patient === fetus;
  }
  return minuteOf(notedAt) >= minuteOf(birthAt) && MOTHERS_ACTIONS.every((hers) => hers !== action);
}

function noteFacts(birth: Birth, documentData: DocumentData): Fact[] {
  return entriesOf(documentData.labour)
    .filter(({ entity, record }) => entity === 'note' && mayBeAboutBaby(record, birth))
    .map((note) => entryFact(note, documentData));
}

/** One newborn's own referral, after the baby's half of WHO's referral record. */
export function babyLetter(birth: Birth, documentData: DocumentData): Letter {
  const { labour, locale, now } = documentData;
  const { letter, referral, fields, entities, baby, common, shortTypes, duplicate } = locale.words;
  const twin = nameOfTwin(labour.case, birth.fetus, locale.words);
  const answer = (name: (typeof REFERRAL_FIELDS)[number] | 'lastFeedAt' | 'babyTreatment') =>
    fact(fields[name], describeField('birth', name, birth[name], locale));
  const orNotRecorded = ({ label, value }: Fact) => fact(label, value || common.notRecorded);
  const findings = FINDING_TYPES.map((type) =>
    fact(shortTypes[type], describeLatest(type, birth.fetus, documentData)),
  );
  const drugs = drugEntriesOf(labour).filter(({ record }) => mayBeForBaby(record, birth));

  return {
    title: twin ? `${letter.babyTitle} (${twin})` : letter.babyTitle,
    referral: section(entities.referral, REFERRAL_FIELDS.map(answer)),
    sections: filled([
      section(
        baby.single,
        [...identityFacts(birth, documentData), ...babyFacts(birth, documentData)].map(
          orNotRecorded,
        ),
      ),
      section(letter.findings, [
        ...[...findings, answer('lastFeedAt')].map(orNotRecorded),
        ...newbornAnswers(documentData),
        fact(referral.incomplete, describeUnknownRecords(labour, now, locale)),
      ]),
      section(letter.treatment, [
        answer('babyTreatment'),
        ...newbornDrugFacts(drugs, documentData),
        fact(duplicate.check, describePossibleDuplicates(labour, now, locale, drugs)),
      ]),
      timedSection(letter.notesSinceBirth, noteFacts(birth, documentData)),
      section(baby.mother, motherFacts(birth, documentData)),
    ]),
    signsAs: fields.referredBy,
    signatory: referrerOf(birth, documentData),
  };
}
