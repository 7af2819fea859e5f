import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { motherLetter } from './motherLetter';

/** For a chat or an SMS to the receiving hospital. It says all that the letter does, without its tick boxes. */
export function referralText(
  documentData: DocumentData,
  letter = motherLetter(documentData),
): string {
  const { facility } = documentData;
  const { title, referral, sections, signatory } = letter;
  const paragraphs = [{ ...referral, title }, ...sections].map((section) => {
    const lines = section.facts
      .filter(({ value }) => value)
      .map(({ label, value }) => `${label}: ${value}`);
    return [section.title.toUpperCase(), ...lines].join('\n');
  });
  const signature = joinParts(
    [signatory.name, signatory.regNumber, facility.name, facility.phone],
    ', ',
  );
  return [...paragraphs, signature].join('\n\n');
}
