import { birth, caseAdmitted, changed, note } from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../test/documentDataOf';
import { partographHtml } from './partograph/partographHtml';
import { babyLetter } from './referral/babyLetter';
import { referralText } from './referral/referralText';

const tappedInIndonesian = (action) => changed(note('09:00', 'Pasang infus'), { action });

it("prints an action on the partograph in the reader's language", () => {
  expect(partographHtml(documentDataOf(tappedInIndonesian('iv_line')), PAPER_SIZES.A4)).toContain(
    'Action: IV line',
  );
});

it('lists an action in the referral summary', () => {
  expect(referralText(documentDataOf(tappedInIndonesian('iv_line')))).toContain('Action: IV line');
});

it("shows a newer release's action in the words that it was stored with", () => {
  expect(referralText(documentDataOf(tappedInIndonesian('second_line')))).toContain(
    'Action: Pasang infus',
  );
});

describe("the first twin's letter", () => {
  function letterWithOxygenFor(patient) {
    const first = birth('08:50');
    const data = documentDataOf(
      caseAdmitted('08:00', { fetusCount: 2 }),
      first,
      birth('08:55', { fetus: 2 }),
      changed(note('09:00', 'Oxygen'), { action: 'oxygen', patient }),
    );
    return referralText(data, babyLetter(first.record, data));
  }

  it('says that an action was for her', () => {
    expect(letterWithOxygenFor(1)).toContain('Baby 1 · Action: Oxygen');
  });

  it.each([
    ['the mother', 0],
    ['the other twin', 2],
  ])('leaves out an action for %s', (_, patient) => {
    expect(letterWithOxygenFor(patient)).not.toContain('Oxygen');
  });
});
