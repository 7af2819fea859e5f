import { isReferred } from '@lahira/domain';
import { babyCheck, birth, bp, iso, referral } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { AS_MEMBER } from '../../../test/oldSqlite';
import { atBedside, choose, tap, type } from '../../../test/renderApp';

const severe = bp('09:50', 170, 112);

it('shares a short text, signed with her name and registration number', async () => {
  const { services } = await atBedside([severe], AS_MEMBER);

  await tap('Refer', 'As text');

  expect(services.shared).toEqual([
    expect.stringMatching(
      /Siti Aminah.*Severe hypertension: BP 170\/112 · 09:50 · Urgent.*Sari, STR-17, Puskesmas Melati$/s,
    ),
  ]);
});

it('lets her go on recording after referring', async () => {
  await atBedside([severe], AS_MEMBER);

  await tap('Refer', 'As text', 'Back');

  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
});

describe('when sharing fails', () => {
  let app;

  beforeEach(async () => {
    const prepare = ({ sharing }) =>
      Object.assign(sharing, { shareText: () => Promise.reject(new Error('No app')) });
    app = await atBedside([severe], { ...AS_MEMBER, prepare });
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
  const app = await atBedside([severe, referral('09:55', { destination: 'RSUD' })], AS_MEMBER);

  await tap('Refer', 'Call off the referral', 'Yes');

  expect(isReferred(await app.stored())).toBe(false);
});

it('sends an untouched suggestion as a suggestion only', async () => {
  const app = await atBedside([severe], AS_MEMBER);

  await tap('Refer', 'Save');

  const [{ write }] = (await app.stored()).queuedWrites;
  expect(Object.keys(write.fields).sort()).toEqual([
    'caseId',
    'suggestedDecidedAt',
    'suggestedReason',
    'suggestedReferredBy',
  ]);
});

it('does not bring back a suggestion that she has cleared', async () => {
  const app = await atBedside([severe], AS_MEMBER);
  await tap('Refer', 'Save');

  await type({ 'Reason for referral': '' });
  await tap('Save');

  expect((await app.stored()).referral.referralReason).toBeUndefined();
});

it.each([
  ['09:30', 'She cannot leave before the referral is decided'],
  ['10:00+31', 'That time has not come yet'],
])('refuses a referral decided at 10:00 that left at %s', async (clock, message) => {
  const app = await atBedside([severe], AS_MEMBER);
  await tap('Refer', /^Left.*Pick a time$/);

  await app.pick(clock);
  await tap('Save');

  expect(screen.getByText(message)).toBeVisible();
});

it('shares a diagnosis that she typed and did not pick', async () => {
  const { services } = await atBedside([severe], AS_MEMBER);
  await tap('Refer');

  await type({ 'Search a diagnosis or code': 'PEB dengan impending' });
  await tap('As text');

  expect(services.shared[0]).toContain('Diagnosis: PEB dengan impending');
});

it('signs with the referrer whom she chooses', async () => {
  const { services } = await atBedside([severe], AS_MEMBER);
  await tap('Refer');

  await choose('Referred by', 'Someone else');
  await type({ "Referrer's name": 'dr. Adi' });
  await tap('As text');

  expect(services.shared[0]).toMatch(/dr\. Adi, Puskesmas Melati$/);
});

it('leaves the signature without a name if she chooses so', async () => {
  const { services } = await atBedside([severe], AS_MEMBER);
  await tap('Refer');

  await choose('Referred by', 'Not named');
  await tap('As text');

  expect(services.shared[0]).not.toContain('Sari');
});

it('tells the hospital that her baby comes too', async () => {
  const { services } = await atBedside([birth('09:30'), severe], AS_MEMBER);

  await tap('Refer');
  await choose('Baby goes with her', 'Yes');
  await tap('As text');

  expect(services.shared).toEqual([expect.stringContaining('Baby goes with her: Yes')]);
});

describe('an answer that her baby comes too', () => {
  const bothGo = referral('09:40', { babyGoesAlong: true });

  it('is left out of the letter once the birth has been taken back', async () => {
    const { services } = await atBedside([bothGo, severe], AS_MEMBER);

    await tap('Refer', 'As text');

    expect(services.shared).toEqual([expect.not.stringContaining('Baby goes with her')]);
  });

  it('can still be changed after the baby has been referred elsewhere', async () => {
    const baby = birth('09:30', { referredAt: iso('09:45') });
    const app = await atBedside([baby, bothGo, severe], AS_MEMBER);
    await tap('Refer');

    await choose('Baby goes with her', 'No');
    await tap('Save');

    expect((await app.stored()).referral.babyGoesAlong).toBe(false);
  });
});

it('takes a recent destination in one tap', async () => {
  const app = await atBedside([severe, birth('09:00', { destination: 'RS Anak' })], AS_MEMBER);
  await tap('Refer');

  await choose('Recent destinations', 'RS Anak');
  await tap('Save');

  expect((await app.stored()).referral.destination).toBe('RS Anak');
});

describe("Refer on a baby's warning", () => {
  let app;

  beforeEach(async () => {
    app = await atBedside([birth('09:50'), babyCheck('09:55', 'blue')], AS_MEMBER);
    await tap('Refer');
    await type({ Destination: 'RS Anak' });
    await tap('As text');
  });

  it("makes the baby's own letter", () => {
    expect(app.services.shared[0]).toMatch(
      /^NEWBORN REFERRAL\nDestination: RS Anak.*Sari, STR-17/s,
    );
  });

  it('refers the baby and not the mother', async () => {
    const labour = await app.stored();

    expect(labour.births[0].referredAt).toBe(iso('10:00'));
    expect(isReferred(labour)).toBe(false);
  });
});
