import {
  applyChanges,
  babiesOf,
  givenFields,
  OUTCOME_MODES,
  pickFields,
  RISK_FACTORS,
  toIso,
} from '@lahira/domain';
import { resolveConflict } from '@db/resolveConflict';
import { canSendAgain, sendAgain } from '@db/sendAgain';
import { birthDraft } from '@screens/birth/birthDraft';
import { factsOf } from './simulatedTruth';

export const pickFrom = (items, number) => items[number % items.length];

const without = (facts, others) => facts.filter((fact) => !others.includes(fact));
const giveUp = (truth, facts) => facts.forEach((fact) => truth.givenUp.add(fact));

/** Saves a draft, and notes what she confirmed and what she knowingly replaced. */
async function save({ phone, labour, truth }, draft, seen = draft.before) {
  const caseId = labour.case.id;
  const { id } = await phone.save(caseId, draft);
  const before = factsOf(draft.entity, seen);
  const after = factsOf(draft.entity, applyChanges({ ...seen, id }, draft.fields));
  truth.confirmed.push(...without(after, before).map((fact) => ({ phone, caseId, fact })));
  giveUp(truth, without(before, after));
  return id;
}

async function changeAReading(step, fields) {
  // In the order of creation, since ids are random and a seed must pick the same reading each run.
  const readings = [...step.truth.takenAt.keys()]
    .map((id) => step.labour.observations.find((reading) => reading.id === id))
    .filter((reading) => reading !== undefined && !reading.deleted);
  if (readings.length > 0) {
    await save(step, {
      entity: 'observation',
      before: pickFrom(readings.slice(0, 3), step.number),
      fields,
    });
  }
}

const heartRate = (number) => 90 + (number % 90);

/** What a midwife can do in an active case. */
export const ACTIVE_CASE_ACTIONS = {
  async observe(step) {
    const takenAt = toIso(step.phone.services.now());
    const fields = { type: 'fhr', valueNum: heartRate(step.number), takenAt };
    step.truth.takenAt.set(await save(step, { entity: 'observation', fields }), step.trueTime);
  },
  correct: (step) => changeAReading(step, { valueNum: heartRate(step.number) }),
  delete: (step) => changeAReading(step, { deleted: true }),
  moveBed: (step) =>
    save(step, { entity: 'case', before: step.labour.case, fields: { bed: String(step.number) } }),
  tick(step) {
    const before = step.labour.case;
    const { riskFactors: ticks = [] } = before;
    const risk = pickFrom(RISK_FACTORS, step.number);
    const riskFactors = ticks.includes(risk) ? without(ticks, [risk]) : [...ticks, risk];
    return save(step, { entity: 'case', before, fields: { riskFactors } });
  },
  recordBirth(step) {
    const { phone, labour, number } = step;
    const stamp = babiesOf(labour).length === 0 ? { birthAt: toIso(phone.services.now()) } : {};
    const detail = pickFrom(
      [
        {},
        { liveBirth: false },
        { weightGrams: 2000 + (number % 2000) },
        { lengthCm: 40 + (number % 15) },
      ],
      number,
    );
    return save(step, birthDraft(labour, 1, { ...stamp, ...detail }));
  },
  async deleteBirth(step) {
    const [before] = babiesOf(step.labour);
    if (before) {
      await save(step, { entity: 'birth', before, fields: { deleted: true } });
    }
  },
  close(step) {
    const fields = { mode: pickFrom(OUTCOME_MODES, step.number) };
    return save(step, { entity: 'outcome', fields }, step.labour.reopenedOutcome);
  },
};

/** What she can also do in a closed one. */
export const ANY_CASE_ACTIONS = {
  async reopen(step) {
    if (step.labour.outcome) {
      const careGoesOn = pickFrom([true, false], step.number);
      await save(step, { entity: 'reopening', fields: { reason: 'A mistake', careGoesOn } });
    }
  },
  async choose({ phone, labour, number, truth }) {
    for (const conflict of labour.conflicts) {
      const { entity } = conflict;
      const [choice, other] = pickFrom(
        [
          ['mine', 'theirs'],
          ['theirs', 'mine'],
        ],
        number,
      );
      const [kept, lost] = [conflict[choice], conflict[other]];
      // She gives up only the values for which she chose another, unless she chose a deletion.
      const replaced = pickFields(lost, ['id', ...Object.keys(givenFields(entity, kept))]);
      giveUp(truth, factsOf(entity, kept.deleted ? lost : replaced));
      await resolveConflict(phone.session().db, conflict, choice, phone.services.now());
    }
  },
  async sendAgain({ phone, labour, truth }) {
    const denied = labour.deniedWrites.find((write) => canSendAgain(write, labour));
    if (denied?.write.entity === 'outcome') {
      giveUp(truth, factsOf('outcome', labour.reopenedOutcome));
    }
    if (denied) {
      await sendAgain(phone.session().db, denied, labour, phone.services.now());
    }
  },
};
