import { birth, caseAdmitted, changed, closing, iso } from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../../test/documentDataOf';
import { claimHtml, missingFromClaim } from './claimHtml';

it.each([
  ['is well', {}, ['Birth letter', 'Birth letter']],
  ['died later', { diedAt: iso('10:00') }, ['Birth letter', 'Birth letter']],
  ['was stillborn', { liveBirth: false }, ['Birth letter']],
])('holds a letter for each live birth when the second twin %s', (_, details, letters) => {
  const data = documentDataOf(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:00'),
    birth('09:10', { fetus: 2, ...details }),
  );

  expect(claimHtml(data, PAPER_SIZES.A4).match(/(?<=<h1>)[^<]+/g)).toEqual([
    'PARTOGRAPH',
    'DELIVERY NOTES',
    ...letters,
    'Claim file',
  ]);
});

it.each([
  ['jkn', true],
  ['local_cover', false],
])('with %s as the payer, misses a JKN number: %s', (payer, isMissed) => {
  const missing = missingFromClaim(
    documentDataOf(caseAdmitted('08:00', { payer }), birth('09:00')),
  );

  expect(missing.includes('JKN (BPJS) number')).toBe(isMissed);
});

it('prints a final diagnosis in her own words', () => {
  const closed = changed(closing('11:00'), { diagnosisText: 'P2A0 partus spontan' });

  expect(claimHtml(documentDataOf(birth('09:00'), closed), PAPER_SIZES.A4)).toContain(
    'P2A0 partus spontan',
  );
});

it('dates the service by her admission if she gave birth before she came', () => {
  const data = documentDataOf(caseAdmitted('00:40+1'), birth('23:40'));

  expect(claimHtml(data, PAPER_SIZES.A4)).toMatch(/Date of service\D+08\S+2027/);
});

it("gives the second twin's caesarean as the outcome of a case that is still open", () => {
  const data = documentDataOf(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:00', { mode: 'spontaneous_vaginal' }),
    birth('09:40', { fetus: 2, mode: 'caesarean' }),
  );

  expect(claimHtml(data, PAPER_SIZES.A4)).toMatch(/Outcome(<[^>]+>|\s)+Caesarean/);
});
