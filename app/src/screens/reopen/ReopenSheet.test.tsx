import {
  birth,
  bloodLoss,
  caseAdmitted,
  changed,
  closing,
  iso,
  referral,
  reopening,
} from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { ENGLISH } from '../../../test/documentDataOf';
import { SARI } from '../../../test/oldSqlite';
import { atBedside, choose, flush, renderApp, tap, type } from '../../../test/renderApp';

const COLLEAGUE_ID = '00000000-0000-4000-8000-0000000000de';
const CLOSING = changed(closing('09:20'), { recordedBy: COLLEAGUE_ID });

async function inMenuOfClosedCase(clock, ...entries) {
  const app = await renderApp({
    entries: [caseAdmitted('08:00', { status: 'closed' }), birth('09:00'), ...entries, CLOSING],
    user: { ...SARI, role: 'midwife' },
    clock,
  });
  await flush(() => fireEvent.press(screen.getByText('History')));
  await tap(/^Siti Aminah/, ENGLISH.words.partograph.menu);
  return app;
}

it('reopens a closed case with her reason', async () => {
  const app = await inMenuOfClosedCase('10:00');

  await tap('Reopen to correct');
  await type({ Reason: 'Wrong weight' });
  await tap('Reopen');

  expect(await app.stored()).toMatchObject({
    outcome: undefined,
    reopenings: [{ reason: 'Wrong weight', careGoesOn: false }],
  });
});

it.each([
  ['10:00', true],
  ['12:00', false],
])(
  'at %s, after a haemorrhage at 09:10, suggests that care goes on: %s',
  async (clock, careGoesOn) => {
    const app = await inMenuOfClosedCase(clock, bloodLoss('09:10', 600));

    await tap('Reopen to correct');
    await type({ Reason: 'Too early' });
    await tap('Reopen');

    expect((await app.stored()).reopenings).toMatchObject([{ careGoesOn }]);
  },
);

it.each([
  ['Due times and reminders start again.', {}],
  [
    'She has left on a referral. She rings only for a midwife who is with her.',
    { leftAt: iso('09:15') },
  ],
])('says what follows if care goes on: %s', async (text, journey) => {
  await inMenuOfClosedCase('10:00', bloodLoss('09:10', 600), referral('09:10', journey));

  await tap('Reopen to correct');

  expect(screen.getByText(text)).toBeVisible();
});

it('tells a midwife that it takes a coordinator after 48 hours', async () => {
  await inMenuOfClosedCase('09:21+2');

  expect(screen.getByText(/only a coordinator can reopen/)).toBeTruthy();
});

it('closes again with the outcome that it had', async () => {
  const first = changed(closing('09:20', 'caesarean'), { motherCondition: 'unwell' });
  const app = await atBedside([birth('09:00'), first, reopening('09:40')]);

  await tap('Close again', 'Review', 'Close case');

  expect((await app.stored()).outcome).toMatchObject({
    mode: 'caesarean',
    motherCondition: 'unwell',
    closingNumber: 2,
  });
});

it('resumes the care of a woman whose case was reopened only to correct it', async () => {
  await atBedside([birth('09:00'), CLOSING, reopening('09:40')]);

  await tap('Resume care');
  await type({ Reason: 'She is bleeding' });
  await tap('Resume care');

  expect(await screen.findByRole('button', { name: 'Emergency' })).toBeVisible();
});

it('says that a baby who stayed rings on the ward if care goes on', async () => {
  await inMenuOfClosedCase('10:00', referral('09:10', { leftAt: iso('09:15') }));

  await tap('Reopen to correct');
  await choose('Is she still in your care?', 'Yes, care goes on');

  expect(screen.getByText('A baby who stayed rings on the ward.')).toBeVisible();
});
