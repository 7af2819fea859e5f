import { escortsOf, isReferred, referralDecisionOf } from '@lahira/domain';
import {
  birth,
  bp,
  byDewi,
  caseAdmitted,
  changed,
  closing,
  handover,
  iso,
  referral,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { AS_MEMBER } from '../../../test/oldSqlite';
import { atBedside, choose, renderApp, tap, type } from '../../../test/renderApp';

async function onClosedCase(...entries) {
  const app = await renderApp({
    entries: [caseAdmitted('08:00', { status: 'closed' }), ...entries],
  });
  await tap(/^History/, /Siti Aminah/, 'More', 'Referral summary');
  return app;
}

it('refers nobody by sharing the summary of a labour', async () => {
  const app = await atBedside([bp('09:50', 170, 112)], AS_MEMBER);

  await tap('More', 'Referral summary', 'As text');

  expect(app.services.shared).toEqual([expect.stringMatching(/^CASE SUMMARY/)]);
  expect(isReferred(await app.stored())).toBe(false);
});

it('refers nobody by sharing a closed normal birth with its diagnosis', async () => {
  const app = await onClosedCase(birth('09:00'), closing('09:50'));

  await type({ 'Search a diagnosis or code': 'Partus normal' });
  await tap('As text');

  expect(isReferred(await app.stored())).toBe(false);
});

it('records the decision as soon as she refers from the summary', async () => {
  const app = await atBedside([], AS_MEMBER);

  await tap('More', 'Referral summary', 'Refer her');

  expect(referralDecisionOf(await app.stored()).decidedAt).toBe(iso('10:00'));
});

it('offers no calling off on a case that is closed as referred', async () => {
  await onClosedCase(referral('09:30', { destination: 'RSUD' }), closing('09:50', 'referred_out'));

  expect(await screen.findByText(/^The case is closed as referred/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Call off the referral' })).toBeNull();
});

it('keeps her allergies when the referral is called off', async () => {
  const app = await atBedside([referral('09:55', { allergies: 'Penicillin' })], AS_MEMBER);

  await tap('More', 'Referral summary', 'Call off the referral', 'Yes');

  expect((await app.stored()).referral.allergies).toBe('Penicillin');
});

it('does not refer her again by saving what was typed before a colleague called it off', async () => {
  const app = await atBedside([referral('09:55')], AS_MEMBER);
  await tap('More', 'Referral summary');
  await type({ Escort: 'Bidan Rina', Allergies: 'Penicillin' });
  await app.restart([referral('09:55', { decidedAt: undefined, version: 2 })]);

  await tap('Save');

  const stored = await app.stored();
  expect(stored.referral.allergies).toBe('Penicillin');
  expect(isReferred(stored)).toBe(false);
});

it("keeps the closing as the decision when a destination is added to a colleague's earlier summary", async () => {
  const summary = byDewi(referral('08:30', { decidedAt: undefined, haemoglobin: 11 }));
  const closed = changed(closing('09:50', 'referred_out'), { recordedBy: AS_MEMBER.user.id });
  const app = await onClosedCase(summary, closed);

  await type({ Destination: 'RSUD' });
  await tap('Save');

  const stored = await app.stored();
  expect(stored.referral.destination).toBe('RSUD');
  expect(referralDecisionOf(stored)).toEqual({
    decidedAt: iso('09:50'),
    referredBy: AS_MEMBER.user.id,
  });
});

it('takes how it ended after the case is closed', async () => {
  const app = await onClosedCase(closing('09:50', 'referred_out'));

  await tap('How it ended');
  await choose('Birth after the referral', 'Caesarean');
  await tap('Save');

  expect((await app.stored()).referral.resultBirthMode).toBe('caesarean');
});

it('releases a colleague who was to go with her when the referral is called off', async () => {
  const app = await atBedside(
    [referral('09:50'), handover('09:55', 'dewi', 'escort_started')],
    AS_MEMBER,
  );

  await tap('More', 'Referral summary', 'Call off the referral', 'Yes');

  expect(escortsOf(await app.stored())).toEqual([]);
});

it('releases an escort whose offer reaches the phone only after the calling off', async () => {
  const app = await atBedside([referral('09:50')], AS_MEMBER);
  const unseen = handover('09:55', 'dewi', 'escort_started').record;

  await tap('More', 'Referral summary', 'Call off the referral', 'Yes');

  const labour = await app.stored();
  expect(escortsOf({ ...labour, handovers: [...labour.handovers, unseen] })).toEqual([]);
});

it('refers her when the midwife says that she goes with her', async () => {
  const app = await atBedside([bp('09:50', 170, 112)], AS_MEMBER);

  await tap('Refer', 'I go with her');

  await screen.findByRole('button', { name: 'No longer with her' });
  expect(isReferred(await app.stored())).toBe(true);
});

it('shows her name as the escort once she has said that she goes', async () => {
  await atBedside([bp('09:50', 170, 112)], AS_MEMBER);

  await tap('Refer', 'I go with her');

  expect(await screen.findByPlaceholderText('Sari')).toHaveAccessibleName('Escort');
});

describe('a woman with an escort and no time of departure', () => {
  const ESCORTED = [referral('09:50'), handover('09:55', 'dewi', 'escort_started')];

  it('is said to ring on the ward still', async () => {
    await atBedside(ESCORTED);

    expect(screen.getByText('No departure recorded. She still rings on the ward.')).toBeVisible();
  });

  it('gets one with a tap', async () => {
    const app = await atBedside(ESCORTED);

    await tap('Leaving now');

    expect((await app.stored()).referral.leftAt).toBe(iso('10:00'));
  });
});
