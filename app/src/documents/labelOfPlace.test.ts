import { birth, caseAdmitted, placenta } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../test/documentDataOf';
import { backSheetHtml } from './partograph/backSheet';
import { referralText } from './referral/referralText';

describe.each([
  ["the mother's letter", referralText],
  ['the back sheet', backSheetHtml],
])('%s', (_, write) => {
  const withSecondTwinAt = (clock) =>
    write(
      documentDataOf(
        caseAdmitted('08:00', { fetusCount: 2 }),
        birth('06:00'),
        birth(clock, { fetus: 2 }),
        placenta('09:10', { place: 'home' }),
      ),
    );

  it('names the twin who was born at home, if the other was born here', () => {
    expect(withSecondTwinAt('09:00')).toContain('Place of birth (Baby 1)');
  });

  it('names neither twin if both were born at home', () => {
    expect(withSecondTwinAt('06:20')).not.toContain('Place of birth (');
  });
});
