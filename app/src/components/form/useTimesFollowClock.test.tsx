import { HOUR } from '@lahira/domain';
import { birth, fhr, iso } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { corrected } from '@clock/clockState';
import { AS_MEMBER } from '../../../test/oldSqlite';
import { atBedside, choose, renderApp, tap, type } from '../../../test/renderApp';
import { correctTimeFromTenToOne, prepare } from '../../../test/settableClock';

it('moves the admission time that an open form filled in', async () => {
  await renderApp({ prepare });
  await tap('New case');

  await correctTimeFromTenToOne();

  expect(await screen.findByText(/13:00/)).toBeVisible();
});

it('leaves a stored admission time in an open form', async () => {
  await atBedside([], { prepare });
  await tap('More', 'Edit admission');

  await correctTimeFromTenToOne();

  expect(await screen.findByText(/08:00/)).toBeVisible();
});

describe('a saved referral that is still open when the time is corrected', () => {
  let app;

  beforeEach(async () => {
    app = await atBedside([fhr('09:55', 90)], { ...AS_MEMBER, prepare });
    await tap('Refer', 'Save');
    await correctTimeFromTenToOne();
  });

  it('is not called unsaved', async () => {
    await tap('Move all', 'Back');

    expect(screen.queryByText('Leave without saving?')).toBeNull();
  });

  it('saves the old time, if she kept that', async () => {
    await tap('Keep the old times');
    await type({ Destination: 'RSUD Kota' });

    await tap('Save');

    expect((await app.stored()).referral.decidedAt).toBe(iso('10:00'));
  });
});

describe('a half-filled form', () => {
  /** Ends the app, and starts it with the clock as it became while the form was not open. */
  async function restartWithClock({ services, restart }, change) {
    const stored = JSON.parse(await services.settings.get('clock'));
    await services.settings.set('clock', JSON.stringify(change(stored)));
    await restart();
    await screen.findByText(/^What you had typed is back/);
  }

  const correctedToOne = (clock) => corrected(clock, 3 * HOUR);

  async function beginAdmission() {
    const app = await renderApp({ prepare });
    await tap('New case');
    await type({ 'Patient name': 'Rina' });
    return app;
  }

  async function beginReferral(clock = '10:00') {
    const app = await atBedside([fhr('09:35', 90)], { ...AS_MEMBER, prepare, clock });
    await tap('Refer');
    await type({ Destination: 'RSUD Kota' });
    return app;
  }

  it('comes back with its time corrected', async () => {
    await restartWithClock(await beginAdmission(), correctedToOne);

    expect(screen.getByText(/13:00/)).toBeVisible();
  });

  it('is corrected only once', async () => {
    const app = await beginAdmission();
    await restartWithClock(app, correctedToOne);

    await restartWithClock(app, (clock) => clock);

    expect(screen.getByText(/13:00/)).toBeVisible();
  });

  it('keeps a time from before the clock went wrong', async () => {
    await restartWithClock(await beginAdmission(), (clock) => ({ ...clock, period: 1 }));

    await correctTimeFromTenToOne();

    expect(await screen.findByText(/10:00/)).toBeVisible();
  });

  it('keeps a time of birth from before the clock went wrong, once it is saved', async () => {
    const app = await atBedside([], { ...AS_MEMBER, prepare, clock: '09:40:17' });
    await tap('More', /^Birth, injection/);
    await choose('Time of birth', '09:40');
    app.setClock('10:00');
    await restartWithClock(app, (clock) => ({ ...clock, period: 1 }));
    await tap('Save');

    await correctTimeFromTenToOne();

    expect((await app.stored()).births).toMatchObject([{ birthAt: iso('09:40') }]);
  });

  it('keeps a decision to refer from before the clock went wrong, once it is saved', async () => {
    const app = await beginReferral('09:40:17');
    app.setClock('10:00');
    await restartWithClock(app, (clock) => ({ ...clock, period: 1 }));
    await tap('Save');

    await correctTimeFromTenToOne();

    expect((await app.stored()).referral.decidedAt).toBe(iso('09:40'));
  });

  it('dates a referral by a correction made while it was not open', async () => {
    const app = await beginReferral();
    await restartWithClock(app, correctedToOne);

    await tap('Save');

    expect((await app.stored()).referral.decidedAt).toBe(iso('13:00'));
  });

  it('dates a referral by a correction made after it came back', async () => {
    const app = await beginReferral();
    await restartWithClock(app, (clock) => ({ ...clock, bootedAt: clock.bootedAt + 10_000 }));
    await correctTimeFromTenToOne();

    await tap('Save');

    expect((await app.stored()).referral.decidedAt).toBe(iso('13:00'));
  });

  it("dates a baby's referral by the correction", async () => {
    const app = await atBedside([birth('09:50', { apgar5: 4 })], { ...AS_MEMBER, prepare });
    await tap('Refer');
    await type({ 'Accepted by': 'dr. Andi' });
    await restartWithClock(app, correctedToOne);

    await tap('Save');

    expect((await app.stored()).births[0].referredAt).toBe(iso('13:00'));
  });
});
