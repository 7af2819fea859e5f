import { babiesOf, deliveryModeOf, needsJknNumber, outcomeOfCare } from '@lahira/domain';
import type { PaperSize } from '@services/documents';
import { describeAddress, describeDiagnosis, describePregnancy } from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import { liveBirthsOf } from '../birthLetter/birthLetterFacts';
import { birthLetterPage, missingFromBirthLetter } from '../birthLetter/birthLetterHtml';
import { describeAttendants } from '../describeAttendants';
import type { DocumentData } from '../documentData';
import { blankLabels, fact, factsHtml, letterheadHtml, titleHtml, type Fact } from '../html/blocks';
import { htmlDocument } from '../html/htmlDocument';
import { signaturesHtml } from '../html/signaturesHtml';
import { partographPages } from '../partograph/partographHtml';
import { signersOf } from '../signersOf';
import { serviceDateOf } from './serviceDateOf';

/** What a BPJS recapitulation asks about each birth. */
function claimFacts(documentData: DocumentData): Fact[] {
  const { labour, locale } = documentData;
  const { words, format } = locale;
  const { fields, papers } = words;
  const mother = labour.case;
  const outcome = outcomeOfCare(labour);
  const mode = outcome?.mode ?? deliveryModeOf(labour);
  const [firstBorn] = babiesOf(labour);
  const servedAt = serviceDateOf(mother.admittedAt, firstBorn?.birthAt, labour.referral?.leftAt);
  return [
    fact(words.birthLetter.motherName, mother.patientName),
    fact(fields.nik, mother.nik),
    fact(fields.payer, describeFieldValue(mother.payer, locale)),
    fact(fields.jknNumber, mother.jknNumber ?? (needsJknNumber(mother) ? '' : '–')),
    fact(fields.address, describeAddress(mother)),
    fact(fields.contactPhone, labour.referral?.contactPhone),
    fact(words.referral.pregnancy, describePregnancy(mother, words)),
    fact(papers.serviceDate, format.date(servedAt)),
    fact(words.closeCase.outcome, describeFieldValue(mode, locale)),
    fact(papers.finalDiagnosis, describeDiagnosis(outcome)),
    fact(words.form.attendant, firstBorn ? describeAttendants(documentData) : '–'),
  ];
}

/** The names of what the claim file will print as blanks. */
export function missingFromClaim(documentData: DocumentData): string[] {
  const inLetters = liveBirthsOf(documentData.labour).flatMap((birth) =>
    missingFromBirthLetter(birth, documentData),
  );
  return [...new Set([...blankLabels(claimFacts(documentData)), ...inLetters])];
}

/** The partograph comes first, so that its two sides print on one sheet. */
export function claimHtml(documentData: DocumentData, paper: PaperSize): string {
  const { labour, facility, locale } = documentData;
  const title = locale.words.papers.claim;
  const details =
    letterheadHtml(facility) +
    titleHtml(title, '') +
    factsHtml({ title: '', facts: claimFacts(documentData) }) +
    signaturesHtml(signersOf(babiesOf(labour), documentData));
  const pages = [
    ...partographPages(documentData),
    ...liveBirthsOf(labour).map((birth) => birthLetterPage(birth, documentData)),
    `<div class="certificate">${details}</div>`,
  ];
  return htmlDocument(title, pages, documentData, paper);
}
