import type { BirthFields } from '@lahira/domain';
import { describeAttendant } from '@text/describeBirth';
import type { DocumentData, Signatory } from '../documentData';
import type { Fact, FactSection } from '../html/blocks';

export interface LetterSection extends FactSection {
  /** Its facts follow each other in time, and so are printed one below another. */
  isTimed?: boolean;
}

/** What a referral says. The screen, the PDF and the text message are all made from this. */
export interface Letter {
  title: string;
  /** Where the patient goes and why. On screen, the form shows this. */
  referral: FactSection;
  /** What the receiving doctor needs first comes first. */
  sections: LetterSection[];
  /** Its sections hold every drug, note and danger sign on the chart. */
  listsAllFreeText?: boolean;
  signsAs: string;
  signatory: Signatory;
}

export function section(title: string, facts: Fact[]): FactSection {
  return { title, facts: facts.filter(({ value, ticks }) => value || ticks) };
}

export function timedSection(title: string, facts: Fact[]): LetterSection {
  return { ...section(title, facts), isTimed: true };
}

export function filled(sections: LetterSection[]): LetterSection[] {
  return sections.filter(({ facts }) => facts.length > 0);
}

/** Where nobody is named, the line is left blank to be signed by hand. */
export function referrerOf(
  { referredBy, referrerName }: Pick<BirthFields, 'referredBy' | 'referrerName'>,
  { nameOf, findMember, locale }: DocumentData,
): Signatory {
  if (referredBy === undefined || referredBy === 'nobody') {
    return { name: '' };
  }
  const person = { attendedBy: referredBy, attendantName: referrerName };
  return {
    name: describeAttendant(person, nameOf, locale.words),
    regNumber: findMember(referredBy)?.regNumber,
  };
}
