import { DAY, MINUTE } from '@lahira/domain';
import fc from 'fast-check';
import { resolveConflict } from '@db/resolveConflict';

const pickFrom = (items, number) => items[number % items.length];

/** What a midwife can do in an open case. `known` is what the shift has made, in order. */
const CASE_ACTIONS = {
  observe: (phone, labour, number, known) =>
    phone.observe(labour.case.id, 90 + (number % 90)).then(({ id }) => known.readings.push(id)),
  correct: (phone, labour, number, known) =>
    changeAReading(phone, labour, number, known, { valueNum: 90 + (number % 90) }),
  delete: (phone, labour, number, known) =>
    changeAReading(phone, labour, number, known, { deleted: true }),
  moveBed: (phone, labour, number) => phone.change('case', labour.case, { bed: String(number) }),
  close: (phone, labour) => phone.closeCase(labour.case.id),
  async choose(phone, { conflicts: [conflict] }, number) {
    if (conflict) {
      const choice = pickFrom(['mine', 'theirs'], number);
      await resolveConflict(phone.session().db, conflict, choice, phone.services.now());
    }
  },
};

async function changeAReading(phone, { observations }, number, known, fields) {
  // In the order of creation, since ids are random and a seed must pick the same reading each run.
  const readings = known.readings
    .map((id) => observations.find((reading) => reading.id === id))
    .filter((reading) => reading !== undefined && !reading.deleted);
  if (readings.length > 0) {
    await phone.change('observation', pickFrom(readings.slice(0, 3), number), fields);
  }
}

const PHONE_ACTIONS = {
  admit: (phone, _, known) => phone.admit().then(({ id }) => known.cases.push(id)),
  restart: (phone) => phone.restart(),
  setClock(phone, number) {
    phone.clock.error = pickFrom([0, DAY, -10 * MINUTE, -Date.now()], number);
  },
  sync(phone, number, known) {
    phone.link.apiUrl = pickFrom(known.apiUrls, number);
    phone.link.signal = pickFrom(
      ['good', 'good', 'good', 'good', 'none', 'loses replies', 'login page'],
      number,
    );
    return phone.sync();
  },
};

const HOW_OFTEN = {
  sync: 14,
  observe: 7,
  correct: 7,
  delete: 2,
  moveBed: 2,
  choose: 2,
  restart: 2,
  setClock: 2,
  admit: 1,
  close: 1,
};
const ACTIONS = Object.entries(HOW_OFTEN).flatMap(([action, times]) => Array(times).fill(action));
const STEPS = 120;

/** Random work on each phone over a bad network. `afterStep` is told which phone did something. */
export async function workShift(seed, phones, apiUrls, afterStep) {
  const known = { cases: [], readings: [], apiUrls };
  const dice = fc.noBias(fc.nat(9999));
  await PHONE_ACTIONS.admit(phones[0], 0, known);
  await afterStep(phones[0]);

  for (const [who, what, where, number] of fc.sample(fc.tuple(dice, dice, dice, dice), {
    seed,
    numRuns: STEPS,
  })) {
    const phone = pickFrom(phones, who);
    const action = pickFrom(ACTIONS, what);
    const labour = await phone.labour(pickFrom(known.cases.slice(-2), where));
    if (action in PHONE_ACTIONS) {
      await PHONE_ACTIONS[action](phone, number, known);
    } else if (labour && !labour.outcome) {
      await CASE_ACTIONS[action](phone, labour, number, known);
    }
    await afterStep(phone);
  }
  return known.cases;
}
