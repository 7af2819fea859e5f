import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { filled, summarise } from './summarise';

/** A message holds only the last few drugs. The PDF has them all. */
const MAX_DRUGS = 5;

/** For a chat or an SMS to the receiving hospital. */
export function referralText(documentData: DocumentData): string {
  const {
    facility,
    midwife,
    locale: { words },
  } = documentData;
  const { referral, patient, openWarnings, observations, births, given } = summarise(documentData);
  const { address, mrn, painsSince } = words.fields;
  const shortDetails = {
    ...patient,
    facts: patient.facts.filter(({ label }) => ![address, mrn, painsSince].includes(label)),
  };
  const earlier = given.facts.length - MAX_DRUGS;
  const lastGiven = {
    title: joinParts([given.title, earlier > 0 && words.referral.earlier(earlier)], ', '),
    facts: given.facts.slice(-MAX_DRUGS),
  };

  const paragraphs = filled([
    referral,
    shortDetails,
    openWarnings,
    observations,
    births,
    lastGiven,
  ]).map(({ title, facts }) =>
    [title.toUpperCase(), ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
  );
  return [
    ...paragraphs,
    joinParts([midwife.name, midwife.regNumber, facility.name, facility.phone], ', '),
  ].join('\n\n');
}
