import { birth, caseAdmitted, fhr, iso } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { changesIn } from './changesIn';

const line = (entity, clock, fields) => ({ entity, fields, editedAt: iso(clock), state: 'synced' });
const closed = (clock) => line('outcome', clock, { mode: 'referred_out' });

it('lists a closing that a reopening took back, and not the one that stands', () => {
  const lines = [closed('10:00'), line('reopening', '10:30', { reason: 'Early' }), closed('11:00')];

  expect(changesIn(lines, documentDataOf())).toMatchObject([
    { editedAt: iso('10:00'), text: expect.stringContaining('Case closed') },
  ]);
});

it('lists no closing when a colleague only repeated it', () => {
  const repeated = { ...line('outcome', '10:01', {}), before: { mode: 'referred_out' } };

  expect(changesIn([closed('10:00'), repeated], documentDataOf())).toEqual([]);
});

it('lists changes by their time, also one that reached the server after a later one', () => {
  const deletedAt = (clock) => line('observation', clock, { deleted: true });

  expect(changesIn([deletedAt('11:00'), deletedAt('10:00')], documentDataOf())).toMatchObject([
    { editedAt: iso('10:00') },
    { editedAt: iso('11:00') },
  ]);
});

describe('a blank of the admission that is filled in later', () => {
  const changesBy = (fields) =>
    changesIn(
      [{ ...line('case', '11:00', fields), before: caseAdmitted('08:00').record }],
      documentDataOf(),
    );

  it.each([
    ['Number of fetuses: 2', { fetusCount: 2 }],
    ['Risk factors: Not head-down', { riskFactors: ['not_head_down'] }],
  ])('is listed if it adds a risk, as with "%s"', (text, fields) => {
    expect(changesBy(fields)).toMatchObject([
      { editedAt: iso('11:00'), text: expect.stringContaining(text) },
    ]);
  });

  it('is not listed otherwise', () => {
    expect(changesBy({ village: 'Sukamaju' })).toEqual([]);
  });
});

describe('an edit of a field that holds its default', () => {
  const baby = { ...birth('09:00').record, babySex: 'unknown', liveBirth: true, deleted: false };
  const admission = { ...caseAdmitted('08:00').record, riskNotes: '' };
  const changesBy = (entity, before, fields) =>
    changesIn([{ ...line(entity, '11:00', fields), before }], documentDataOf());

  it("is no correction when it first gives the baby's sex", () => {
    expect(changesBy('birth', baby, { babySex: 'F' })).toEqual([]);
  });

  it('is listed when it first gives risk notes', () => {
    expect(changesBy('case', admission, { riskNotes: 'Asthma' })).toHaveLength(1);
  });

  it('is listed when it makes a live birth a stillbirth', () => {
    expect(changesBy('birth', baby, { liveBirth: false })).toHaveLength(1);
  });

  it('is listed when it deletes the entry', () => {
    expect(changesBy('birth', baby, { deleted: true })).toHaveLength(1);
  });
});

describe('an attendant who is first named after the birth was recorded', () => {
  function changesByNaming(attendedBy, born) {
    const { record } = born;
    const edit = { ...line('birth', '11:00', { attendedBy }), id: record.id, before: record };
    return changesIn([edit], documentDataOf(born));
  }

  it('is listed if she replaces its recorder', () => {
    expect(changesByNaming('traditional_attendant', birth('09:00'))).toHaveLength(1);
  });

  it('is not listed if she is its recorder', () => {
    const born = birth('09:00');

    expect(changesByNaming(born.record.recordedBy, born)).toEqual([]);
  });

  it('is not listed for a birth before arrival, which named nobody', () => {
    expect(changesByNaming('traditional_attendant', birth('07:00'))).toEqual([]);
  });
});

it('lists a change of a sex that had been given', () => {
  const before = birth('09:00', { babySex: 'M' }).record;
  const edit = { ...line('birth', '11:00', { babySex: 'F' }), before };

  expect(changesIn([edit], documentDataOf())).toMatchObject([
    { text: expect.stringMatching(/Boy.*→.*Girl/) },
  ]);
});

it('lists a change to a kind of entry that only a newer release knows', () => {
  const edit = { ...line('scan', '11:00', { depth: 2 }), before: { depth: 1 } };

  expect(changesIn([edit], documentDataOf())).toHaveLength(1);
});

describe('a write that was refused', () => {
  const { id, type, takenAt, valueNum } = fhr('09:00', 90).record;
  const added = {
    ...line('observation', '09:00', { type, takenAt, valueNum }),
    id,
    userId: 'dewi',
  };
  const refused = { ...added, state: 'denied' };
  const textsOf = (...lines) => changesIn(lines, documentDataOf()).map(({ text }) => text);
  const NOT_ACCEPTED = expect.stringContaining('Not accepted into the record');

  it('is listed as not accepted', () => {
    expect(textsOf(refused)).toEqual([NOT_ACCEPTED]);
  });

  it('is not listed once a coordinator has taken it into the record', () => {
    expect(textsOf(refused, { ...added, sentBy: 'sari' })).toEqual([]);
  });

  it('is listed only as her correction once she has kept hers', () => {
    const { record } = birth('09:10');
    const birthAt = iso('09:00');
    const hers = { ...line('birth', '09:10', { fetus: 1, birthAt }), id: record.id };
    const kept = { ...hers, fields: { birthAt }, before: record };

    expect(textsOf({ ...hers, state: 'conflict' }, kept)).toEqual([
      expect.stringMatching(/09:10 → .*09:00$/),
    ]);
  });

  it('is not listed once a colleague on her phone has sent it again', () => {
    expect(textsOf(refused, { ...added, userId: 'rina' })).toEqual([]);
  });

  it('is still listed if what she sent later has another value', () => {
    const other = { ...added, fields: { ...added.fields, valueNum: 140 } };

    expect(textsOf(refused, other)).toEqual([NOT_ACCEPTED]);
  });

  it('is still listed if it only repeated an earlier write of hers', () => {
    expect(textsOf(added, refused)).toEqual([NOT_ACCEPTED]);
  });
});
