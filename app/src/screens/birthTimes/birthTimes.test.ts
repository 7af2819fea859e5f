import {
  at,
  birth,
  caseAdmitted,
  injection,
  iso,
  labourWith,
  pulse,
  urgentArrival,
} from '@lahira/domain/test/labours';
import { birthTimesDrafts, birthTimesSchema, recordedTimes } from './birthTimes';

const ARRIVED = labourWith(urgentArrival('09:00'));
const AT_HOME = { birthAt: iso('07:00'), injectionAt: iso('07:01'), placentaAt: iso('07:10') };

const submit = (labour, times) =>
  birthTimesSchema(labour, () => at('10:00')).safeParse({ ...recordedTimes(labour), ...times });

const errorsOf = (labour, times) =>
  submit(labour, times).error?.issues.map(({ path, message }) => `${path} ${message}`);

const draftOf = (wanted, labour, times) =>
  birthTimesDrafts(labour, submit(labour, times).data).find(({ entity }) => entity === wanted);

it('leaves her admission where it is when all three times precede it', () => {
  expect(draftOf('case', ARRIVED, AT_HOME).fields).toEqual({ admittedAt: iso('09:00') });
});

it.each(['injectionAt', 'placentaAt'])('refuses %s before the birth', (name) => {
  expect(errorsOf(ARRIVED, { ...AT_HOME, [name]: iso('06:59') })).toEqual([
    `${name} time_before_birth`,
  ]);
});

it('refuses a birth that has not come yet', () => {
  expect(errorsOf(ARRIVED, { birthAt: iso('10:30') })).toEqual(['birthAt time_ahead']);
});

it('refuses an admission after her first reading', () => {
  const labour = labourWith(urgentArrival('09:00'), pulse('09:05', 80));

  expect(errorsOf(labour, { ...AT_HOME, admittedAt: iso('09:10') })).toEqual([
    'admittedAt time_after_first_entry',
  ]);
});

it('asks whether the placenta is out after a birth elsewhere, if it has no time', () => {
  expect(errorsOf(ARRIVED, { birthAt: iso('07:00') })).toEqual(['placentaBeforeArrival required']);
});

it('does not ask whether the placenta came before her arrival after a birth here', () => {
  expect(errorsOf(ARRIVED, { birthAt: iso('08:50'), place: 'facility' })).toBeUndefined();
});

it('records no injection when none has a time', () => {
  expect(draftOf('medication', ARRIVED, { birthAt: iso('09:10') })).toBeUndefined();
});

it('corrects the recorded injection, and adds no second one', () => {
  const given = injection('09:20');
  const labour = labourWith(birth('09:10'), given);

  expect(draftOf('medication', labour, { injectionAt: iso('09:11') })).toMatchObject({
    before: given.record,
    fields: { givenAt: iso('09:11') },
  });
});

it('records the second twin once the first is born', () => {
  const labour = labourWith(caseAdmitted('09:00', { fetusCount: 2 }), birth('07:00'));

  expect(draftOf('birth', labour, { birthAt: iso('09:10') }).fields.fetus).toBe(2);
});

it('drops a typed name when nobody attended after all', () => {
  const times = { ...AT_HOME, attendedBy: 'nobody', attendantName: 'Mak Ijah' };

  expect(draftOf('birth', ARRIVED, times).fields.attendantName).toBeUndefined();
});
