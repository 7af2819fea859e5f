import { DAY, HOUR, MINUTE } from '@lahira/domain';
import fc from 'fast-check';
import { ACTIVE_CASE_ACTIONS, ANY_CASE_ACTIONS, pickFrom } from './simulatedActions';
import { createTruth } from './simulatedTruth';

const clockError = ({ number, trueTime }) =>
  pickFrom([0, DAY, 3 * HOUR, -10 * MINUTE, -2 * HOUR, MINUTE - trueTime], number);

const PHONE_ACTIONS = {
  admit: ({ phone, caseIds }) => phone.admit().then(({ id }) => caseIds.push(id)),
  restart: ({ phone }) => phone.restart(),
  setClock(step) {
    step.phone.clock.error = clockError(step);
  },
  async reboot(step) {
    // Between two reboots with no sync, nothing can measure the clock's error.
    if (!step.rebooted.has(step.phone)) {
      step.rebooted.add(step.phone);
      await step.phone.reboot(clockError(step));
    }
  },
  async sync({ phone, number, rebooted }) {
    phone.link.signal = pickFrom(
      ['good', 'good', 'good', 'good', 'none', 'loses replies', 'login page'],
      number,
    );
    const { failure } = await phone.sync();
    if (!failure) {
      rebooted.delete(phone);
    }
  },
};

const HOW_OFTEN = {
  sync: 18,
  observe: 9,
  recordBirth: 8,
  correct: 5,
  choose: 4,
  reopen: 4,
  sendAgain: 3,
  tick: 3,
  close: 2,
  delete: 2,
  setClock: 2,
  reboot: 2,
  restart: 1,
  deleteBirth: 1,
  moveBed: 1,
  admit: 1,
};
const ACTIONS = Object.entries(HOW_OFTEN).flatMap(([action, times]) => Array(times).fill(action));
const STEPS = 120;
const STEP_DURATION = 127_001;

/** Random work on each phone over a bad network. `afterStep` is told which phone did something. */
export async function workShift(seed, phones, trueClock, afterStep) {
  const shift = { caseIds: [], truth: createTruth(), rebooted: new Set() };
  const dice = fc.noBias(fc.nat(9999));
  await PHONE_ACTIONS.admit({ ...shift, phone: phones[0] });
  await afterStep(phones[0]);
  for (const phone of phones) {
    await phone.sync();
  }

  for (const [who, what, where, number] of fc.sample(fc.tuple(dice, dice, dice, dice), {
    seed,
    numRuns: STEPS,
  })) {
    trueClock.stoppedAt = trueClock.now() + STEP_DURATION;
    const phone = pickFrom(phones, who);
    const labour = await phone.labour(pickFrom(shift.caseIds.slice(-2), where));
    const possible = {
      ...PHONE_ACTIONS,
      ...(labour ? ANY_CASE_ACTIONS : {}),
      ...(labour && !labour.outcome ? ACTIVE_CASE_ACTIONS : {}),
    };
    const action = possible[pickFrom(ACTIONS, what)];
    await action?.({ ...shift, phone, labour, number, trueTime: trueClock.now() });
    await afterStep(phone);
  }
  return shift;
}
