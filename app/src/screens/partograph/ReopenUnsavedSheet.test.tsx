import { birth, caseAdmitted, closing, iso } from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { AS_MEMBER } from '../../../test/oldSqlite';
import { atBedside, choose, flush, renderApp, tap, type } from '../../../test/renderApp';

const RESTORED = 'What you had typed is back. It is not saved yet.';

async function beginBirthTimes(entries = []) {
  const app = await atBedside(entries, AS_MEMBER);
  await tap('More', /^Birth, injection and placenta/);
  await choose(/^Time of birth/, '09:50');
  return app;
}

it('saves a time of birth that she had picked before a closing and a restart', async () => {
  const app = await beginBirthTimes();
  await app.restart([closing('10:00', 'referred_out')]);
  await screen.findByText(RESTORED);

  await tap('Save');

  expect((await app.stored()).births).toMatchObject([{ birthAt: iso('09:50') }]);
});

it("saves a baby's referral that she had ticked before a closing and a restart", async () => {
  const app = await atBedside([birth('09:00')], AS_MEMBER);
  await tap('Referred or died');
  await flush(() => fireEvent.press(screen.getByRole('checkbox', { name: 'Referred' })));
  await type({ 'Why the baby was referred': 'Sesak' });
  await app.restart([closing('10:00')]);
  await screen.findByText(RESTORED);

  await tap('Save');

  expect((await app.stored()).births).toMatchObject([{ referredAt: iso('10:00') }]);
});

it('remembers that an urgent arrival delivered here', async () => {
  const app = await renderApp();
  await tap('Urgent arrival', 'Just delivered here');
  await choose('Time of birth', '09:50');

  await app.restart();
  await screen.findByText(RESTORED);

  expect(screen.getByRole('radio', { name: 'This facility' })).toBeChecked();
});

it('stops coming back for a first twin whom a colleague has recorded', async () => {
  const app = await beginBirthTimes([caseAdmitted('08:00', { fetusCount: 2 })]);
  await app.restart([birth('09:50')]);
  await screen.findByRole('button', { name: 'Emergency' });
  await flush();

  await app.restart();
  await screen.findByRole('button', { name: 'New case' });
  await flush();

  expect(screen.queryByRole('button', { name: 'Emergency' })).toBeNull();
});

it('tells her that the form for that twin was not kept', async () => {
  const app = await beginBirthTimes([caseAdmitted('08:00', { fetusCount: 2 })]);

  await app.restart([birth('09:50')]);

  expect(await screen.findByText(/^Your half-filled form was not kept/)).toBeVisible();
});
