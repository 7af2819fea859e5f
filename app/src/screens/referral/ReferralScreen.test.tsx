import { isReferred } from '@lahira/domain';
import { bp, referral } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, tap, type } from '../../../test/renderApp';

const severe = bp('09:50', 170, 112);

it('shares a short text, signed with her name and registration number', async () => {
  const { services } = await atBedside([severe]);

  await tap('Refer', 'As text');

  expect(services.shared).toEqual([
    expect.stringMatching(
      /Siti Aminah.*High blood pressure: BP 170\/112 · 09:50 · Urgent.*Sari, STR-17, Puskesmas Melati$/s,
    ),
  ]);
});

it('lets her go on recording after referring', async () => {
  await atBedside([severe]);

  await tap('Refer', 'As text', 'Back');

  expect(screen.getByRole('button', { name: 'Add FHR' })).toBeVisible();
});

describe('when sharing fails', () => {
  let app;

  beforeEach(async () => {
    const prepare = ({ sharing }) =>
      Object.assign(sharing, { shareText: () => Promise.reject(new Error('No app')) });
    app = await atBedside([severe], { prepare });
    await tap('Refer');
    await type({ Destination: 'RSUD Kota' });
    await tap('As text');
  });

  it('shows the failure', async () => {
    expect(await screen.findByText(/^It could not be shared/)).toBeVisible();
  });

  it('has saved the referral', async () => {
    expect((await app.stored()).referral.destination).toBe('RSUD Kota');
  });
});

it('no longer counts a referral that she calls off', async () => {
  const app = await atBedside([severe, referral('09:55', { destination: 'RSUD' })]);

  await tap('Refer', 'Call off the referral', 'Yes');

  expect(isReferred(await app.stored())).toBe(false);
});
