import {
  acknowledgement,
  babyBreathing,
  babyCheck,
  babyTemp,
  birth,
  breathing,
  CASE_ID,
  caseAdmitted,
  changed,
  drug,
  fhr,
  iso,
  labourWith,
  note,
  ofTwin,
  placenta,
  pulse,
  reflex,
  sign,
} from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { describeWrite } from './describeWrite';

const CONTEXT = { caseRecord: labourWith().case, nameOf: () => 'Dewi' };

const changeTo = ({ entity, record }, fields) =>
  describeWrite({ entity, before: record, fields }, ENGLISH, CONTEXT);

it('gives the old and the new value and time of a corrected reading', () => {
  expect(changeTo(fhr('09:00', 140), { valueNum: 150, takenAt: iso('09:05') })).toEqual({
    action: 'Edited',
    title: 'FHR 140 → FHR 150',
    details: ['Measured 07/01/2027, 09:00 → 07/01/2027, 09:05'],
  });
});

it('lists the changed fields of an admission, with her text as typed', () => {
  expect(
    changeTo(caseAdmitted('08:00', { bed: 'F', mrn: '17' }), {
      bed: 'M',
      mrn: null,
      membranes: 'ruptured',
    }).details,
  ).toEqual(['Bed: F → M', 'Record number: 17 → –', 'Membranes: Intact → Ruptured']);
});

describe("a write that replaced a colleague's value before she had seen it", () => {
  const detailsOf = ({ entity, record }, fields, seen) =>
    describeWrite({ entity, before: record, fields, seen }, ENGLISH, CONTEXT).details;

  it('is not told as a change of that value', () => {
    const label = ENGLISH.words.fields.placentaAt;

    expect(
      detailsOf(placenta('21:20'), { placentaAt: iso('21:08') }, { placentaAt: null }),
    ).toEqual([
      `${label}: 07/01/2027, 21:08`,
      `Replaced a value that she had not seen (${label}: 07/01/2027, 21:20)`,
    ]);
  });

  it('starts from the value that she saw', () => {
    expect(detailsOf(caseAdmitted('08:00', { bed: '2' }), { bed: '5' }, { bed: '1' })).toEqual([
      'Bed: 1 → 5',
      'Replaced a value that she had not seen (Bed: 2)',
    ]);
  });
});

it('shows the values of a refused write that makes no valid record', () => {
  expect(changeTo(fhr('09:00', 140), { valueNum: 999 }).details).toEqual(['Value: 140 → 999']);
});

it('names the type of a refused new reading', () => {
  const write = { entity: 'observation', fields: { type: 'pulse', valueNum: 999 } };

  expect(describeWrite(write, ENGLISH, CONTEXT).details).toEqual([
    'Observation: Pulse',
    'Value: 999',
  ]);
});

it('says which stage a problem belongs to', () => {
  expect(changeTo(placenta('09:10'), { stage3Problem: 'Retained' }).details).toEqual([
    'Third stage · Other problem: Retained',
  ]);
});

it.each([
  ['Born', birth('09:00')],
  ['Given', drug('09:00', 'Ampisilin')],
  ['Noted', note('09:00', 'Walking')],
])('says "%s" of an entry that was not measured', (verb, entry) => {
  expect(changeTo(entry, { deleted: true }).details).toEqual([`${verb} 07/01/2027, 09:00`]);
});

describe('an edit of a birth', () => {
  const edit = (fields, context = CONTEXT) =>
    describeWrite({ entity: 'birth', before: birth('09:00').record, fields }, ENGLISH, context);

  it("gives the time and cause of the baby's death", () => {
    expect(edit({ diedAt: iso('09:40'), deathCause: 'Asphyxia' }).details).toEqual([
      'Born 07/01/2027, 09:00',
      'Time of death: 07/01/2027, 09:40',
      'Cause of death: Asphyxia',
    ]);
  });

  it('names the member who attended', () => {
    expect(edit({ attendedBy: CASE_ID }).details).toContain('Attended by: Dewi');
  });

  it('numbers the first twin', () => {
    const context = { ...CONTEXT, caseRecord: { fetusCount: 2 } };

    expect(edit({ imdAt: iso('09:10') }, context).title).toBe('Baby 1 born');
  });
});

it.each([
  ['Breathing 14/min', breathing('09:00', 14)],
  ['Reflex Absent', reflex('09:00', 'absent')],
  ['Danger sign Fit', sign('09:00', 'fit')],
  ['Baby check (Baby 2) Blue', ofTwin(2, babyCheck('09:00', 'blue'))],
  ['Baby’s breathing 70/min', babyBreathing('09:00', 70)],
  ['Baby’s temp 35.8 °C', babyTemp('09:00', 35.8)],
])('gives a new "%s" with its time', (title, { entity, record }) => {
  expect(describeWrite({ entity, fields: record }, ENGLISH, CONTEXT)).toEqual({
    action: 'Added',
    title,
    details: ['Measured 07/01/2027, 09:00'],
  });
});

it('does not call an acknowledged absent pulse slow', () => {
  const absent = changed(pulse('09:00', 80), { valueNum: undefined, code: 'absent' });
  const { entity, record } = acknowledgement('09:01', 'pulse_low', labourWith(absent));

  expect(describeWrite({ entity, fields: record }, ENGLISH, CONTEXT).title).toContain(
    'Acknowledged: No pulse felt',
  );
});

it('does not call a write that changed nothing an edit', () => {
  const repeated = { entity: 'outcome', fields: {}, before: { mode: 'referred_out' } };

  expect(describeWrite(repeated, ENGLISH, {}).action).toBe('Saved again, with no change');
});
