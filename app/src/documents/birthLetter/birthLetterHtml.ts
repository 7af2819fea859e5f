import type { Birth } from '@lahira/domain';
import Mustache from 'mustache';
import type { PaperSize } from '@services/documents';
import type { DocumentData } from '../documentData';
import { blankLabels, fact, factsHtml, letterheadHtml, titleHtml } from '../html/blocks';
import { htmlDocument } from '../html/htmlDocument';
import { signaturesHtml } from '../html/signaturesHtml';
import { signersOf } from '../signersOf';
import { birthLetterFacts } from './birthLetterFacts';

const BLANK = '.'.repeat(40);

/** The names of what the letter will print as blanks. */
export function missingFromBirthLetter(birth: Birth, documentData: DocumentData): string[] {
  const { fields } = documentData.locale.words;
  return blankLabels([
    fact(fields.letterNumber, birth.letterNumber),
    ...birthLetterFacts(birth, documentData).flatMap(({ facts }) => facts),
    ...signersOf([birth], documentData).map(({ name }) => fact(fields.attendantName, name)),
  ]);
}

/** The surat keterangan lahir of one baby. */
export function birthLetterPage(birth: Birth, documentData: DocumentData): string {
  const { facility, locale, now } = documentData;
  const { birthLetter, fields } = locale.words;
  const witnesses = [1, 2].map((number) => ({ role: birthLetter.witness(number), name: '' }));
  const parts = [
    letterheadHtml(facility),
    titleHtml(birthLetter.title, `${fields.letterNumber}: ${birth.letterNumber ?? BLANK}`),
    Mustache.render('<p class="spaced">{{statement}}</p>', birthLetter),
    ...birthLetterFacts(birth, documentData).map(factsHtml),
    Mustache.render('<p class="spaced right">{{signedOn}}: {{date}}</p>', {
      signedOn: birthLetter.signedOn,
      date: locale.format.date(now),
    }),
    signaturesHtml([...witnesses, ...signersOf([birth], documentData)]),
  ];
  return `<div class="certificate">${parts.join('')}</div>`;
}

export function birthLetterHtml(
  birth: Birth,
  documentData: DocumentData,
  paper: PaperSize,
): string {
  const { title } = documentData.locale.words.birthLetter;
  return htmlDocument(title, [birthLetterPage(birth, documentData)], documentData, paper);
}
