import { acknowledgedFindings, assessLabour, MINUTE, toIso } from '@lahira/domain';
import { markOffDuty } from '@db/offDuty';
import { ratesOn, twoPhones } from './twoPhones';

const clinic = twoPhones();
const URGENT_RATE = 90;
let sari;
let dewi;
let caseId;

beforeEach(() => {
  ({ sari, dewi, caseId } = clinic);
});

const urgentOn = ({ services }) => services.reminders.pending.filter(({ isUrgent }) => isUrgent);
const ringNow = ({ services }) => services.reminders.ringUntil(services.now());

async function sariRecords(rate) {
  clinic.api.clock.ahead += MINUTE;
  await sari.observe(caseId, rate);
  await sari.sync();
}

async function sariAcknowledges() {
  const now = sari.services.now();
  const [warning] = assessLabour(await sari.labour(caseId), now).warnings;
  const fields = { ...acknowledgedFindings(warning, []), acknowledgedAt: toIso(now + 1) };
  await sari.save(caseId, { entity: 'acknowledgement', fields });
  await sari.sync();
}

describe('when the system wakes an app that it had ended', () => {
  it('sends what she entered with no signal', async () => {
    await dewi.observe(caseId, 150);

    await dewi.wake({ wasEnded: true });

    await sari.sync();
    expect(await ratesOn(sari, caseId)).toEqual([150]);
  });

  it('moves on the reminder for a reading that a colleague took', async () => {
    await sariRecords(140);

    await dewi.wake({ wasEnded: true });

    const { fireAt } = dewi.services.reminders.pending.find(({ type }) => type === 'fhr');
    expect(fireAt).toBeGreaterThan(dewi.services.now() + 30 * MINUTE);
  });

  it('opens the database once, though she opens the app meanwhile', async () => {
    const open = jest.spyOn(dewi.services.databases, 'open');

    await Promise.all([dewi.wake({ wasEnded: true }), dewi.start(), dewi.wake()]);

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('leaves the app locked', async () => {
    await dewi.lock().choosePin(dewi.auth().credentials.email, '2580');

    await dewi.wake({ wasEnded: true });

    expect(dewi.lock().isLocked).toBe(true);
  });

  it('starts at the next try if the keystore failed', async () => {
    jest.spyOn(dewi.services.keystore, 'get').mockRejectedValueOnce(new Error('locked'));
    await expect(dewi.wake({ wasEnded: true })).rejects.toThrow('locked');

    await dewi.start();

    expect(dewi.session()).toBeDefined();
  });
});

describe("a colleague's urgent warning", () => {
  beforeEach(() => sariRecords(URGENT_RATE));

  it('rings at once, and names nobody', async () => {
    await dewi.wake();

    expect(ringNow(dewi).filter(({ isUrgent }) => isUrgent)).toMatchObject([
      {
        caseId,
        repeats: true,
        text: {
          title: 'Darurat: ada peringatan dari catatan rekan',
          body: 'Ketuk untuk membuka partografnya.',
        },
      },
    ]);
  });

  it('does not ring on the phone that recorded it', async () => {
    await sari.wake();

    expect(urgentOn(sari)).toEqual([]);
  });

  it('does not ring for a midwife who is off duty', async () => {
    await dewi.session().db.batch([markOffDuty(dewi.session().user.id)]);

    await dewi.wake();

    expect(dewi.services.reminders.pending).toEqual([]);
  });

  it('does not ring again for the next reading, even after a restart', async () => {
    await dewi.wake();
    ringNow(dewi);
    await sariRecords(URGENT_RATE);

    await dewi.wake({ wasEnded: true });

    expect(urgentOn(dewi)).toEqual([]);
  });

  it('stops once the colleague has acknowledged it', async () => {
    await dewi.wake();
    await sariAcknowledges();

    await dewi.wake();

    expect(urgentOn(dewi)).toEqual([]);
  });

  it('rings again when a reading opens it after the acknowledgement', async () => {
    await dewi.wake();
    ringNow(dewi);
    await sariAcknowledges();
    await sariRecords(URGENT_RATE);

    await dewi.wake();

    expect(urgentOn(dewi)).toHaveLength(1);
  });
});

it("does not ring for a colleague's mild warning", async () => {
  await sariRecords(165);

  await dewi.wake();

  expect(urgentOn(dewi)).toEqual([]);
});
