import {
  acknowledgement,
  at,
  babyBreathing,
  babyCheck,
  babyTemp,
  birth,
  breathing,
  caseAdmitted,
  changed,
  drug,
  iso,
  labourWith,
  liquor,
  pulse,
  reflex,
  sign,
  temp,
  warningOf,
} from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../test/documentDataOf';
import { warningFact } from './warningFact';

function lineOf(ruleCode, entries, clock = '23:00') {
  const labour = labourWith(...entries);
  const source = { labour, locale: ENGLISH, now: at(clock) };
  const { label, value } = warningFact(warningOf(ruleCode, labour, clock), source);
  return `${label}: ${value}`;
}

it('gives each danger sign its own time', () => {
  const signs = [sign('09:00', 'cord_prolapse'), sign('15:15', 'obstruction')];

  expect(lineOf('danger_sign', signs)).toBe(
    'Cord prolapse, Signs of obstruction: Danger sign · 09:00, 15:15 · Urgent',
  );
});

it.each([
  [
    'Baby check Fit · 10:10',
    'baby_danger',
    [birth('10:00'), babyCheck('10:10', 'fit'), babyBreathing('10:20', 70)],
  ],
  ['Liquor Meconium · 09:00', 'liquor_abnormal', [liquor('09:00', 'M'), liquor('10:00', 'B')]],
  [
    'Reflex Absent · 10:00',
    'magnesium_toxicity',
    [drug('09:00', 'MgSO4', '4 g IV'), reflex('10:00', 'absent'), breathing('10:05', 14)],
  ],
])('keeps "%s" after a finding of another kind', (finding, ruleCode, entries) => {
  expect(lineOf(ruleCode, entries)).toContain(finding);
});

it('dates a wait that began on an earlier day than the letter', () => {
  const ruptured = caseAdmitted('08:00', { membranes: 'ruptured', ruptureAt: iso('02:00') });

  expect(lineOf('rupture_prolonged', [ruptured], '05:00+1')).toContain('since 07/01/2027, 02:00');
});

it('keeps an earlier note, with its time, after a later acknowledgement', () => {
  const fast = pulse('09:00', 130);
  const first = acknowledgement('09:05', 'pulse_high', labourWith(fast));
  const entries = [fast, changed(first, { note: 'Gave fluids' }), pulse('10:00', 140)];
  const second = acknowledgement('10:05', 'pulse_high', labourWith(...entries));

  expect(lineOf('pulse_high', [...entries, second])).toBe(
    'Fast pulse: Pulse 140 · 10:00 (earlier Pulse 130 · 09:00) · Gave fluids (09:05)',
  );
});

it.each([
  ['34 °C', [babyTemp('10:20', 34), babyCheck('10:30', 'fit'), babyTemp('10:40', 36)]],
  ['32 °C', [babyTemp('10:20', 32), babyTemp('10:40', 35)]],
  ['10/min', [babyBreathing('10:20', 10), babyBreathing('10:40', 28)]],
])("keeps a baby's %s after a milder reading", (worst, readings) => {
  const entries = [birth('10:00'), babyCheck('10:10', 'blue'), ...readings];

  expect(lineOf('baby_danger', entries)).toContain(`${worst} · 10:20`);
});

it('calls her slowest breathing on magnesium the worst', () => {
  const entries = [drug('09:00', 'MgSO4', '4 g IV'), breathing('10:00', 8), breathing('10:20', 14)];

  expect(lineOf('magnesium_toxicity', entries)).toContain('worst Breathing 8/min · 10:00');
});

it('says when a fever that has risen was first found', () => {
  expect(lineOf('temp_high', [temp('09:00', 38.4), temp('15:00', 39.2)])).toContain(
    '(earlier Temp 38.4 °C · 09:00)',
  );
});

it('tells every fit, and not only the last', () => {
  const fits = [sign('09:00', 'fit'), sign('10:00', 'fit'), sign('11:00', 'fit')];

  expect(lineOf('danger_sign', fits)).toBe(
    'Fit: Danger sign · 11:00 (earlier Fit · 09:00; Fit · 10:00) · Urgent',
  );
});
