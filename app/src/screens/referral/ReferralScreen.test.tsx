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
      /Siti Aminah.*Severe hypertension: BP 170\/112 · 09:50 · Urgent.*Sari, STR-17, Puskesmas Melati$/s,
    ),
  ]);
});

it('lets her go on recording after referring', async () => {
  await atBedside([severe]);

  await tap('Refer', 'As text', 'Back');

  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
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

it('sends an untouched suggestion as a suggestion only', async () => {
  const app = await atBedside([severe]);

  await tap('Refer', 'Save');

  const [{ write }] = (await app.stored()).queuedWrites;
  expect(Object.keys(write.fields).sort()).toEqual([
    'caseId',
    'suggestedDecidedAt',
    'suggestedReason',
  ]);
});

it('does not bring back a suggestion that she has cleared', async () => {
  const app = await atBedside([severe]);
  await tap('Refer', 'Save');

  await type({ 'Reason for referral': '' });
  await tap('Save');

  expect((await app.stored()).referral.referralReason).toBeUndefined();
});

it.each([
  ['09:30', 'She cannot leave before the referral is decided'],
  ['10:00+31', 'That time has not come yet'],
])('refuses a referral decided at 10:00 that left at %s', async (clock, message) => {
  const app = await atBedside([severe]);
  await tap('Refer', /^Left.*Pick a time$/);

  await app.pick(clock);
  await tap('Save');

  expect(screen.getByText(message)).toBeVisible();
});
