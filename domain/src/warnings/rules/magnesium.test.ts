import {
  breathing,
  deleted,
  drug,
  labourWith,
  openRuleCodes,
  reflex,
  urine,
  warningStatus,
} from '../../../test/labours';

const dose = drug('03:05+1', 'MgSO4', '4 g');
const status = (code, ...entries) => warningStatus(code, labourWith(...entries), '08:00+2');

describe('toxicity', () => {
  it.each([
    ['breathing 14', breathing('04:05+1', 14), 'urgent'],
    ['breathing 15', breathing('04:05+1', 15), 'urgent'],
    ['breathing 16', breathing('04:05+1', 16), 'none'],
    ['no reflex', reflex('04:05+1', 'absent'), 'urgent'],
    ['a reflex', reflex('04:05+1', 'present'), 'none'],
    ['breathing 14 before the dose', breathing('03:04+1', 14), 'none'],
    ['breathing 14 after 24 hours', breathing('03:05+2', 14), 'urgent'],
    ['breathing 14 a minute later', breathing('03:06+2', 14), 'none'],
  ])('is judged for %s', (_, entry, expected) => {
    expect(status('magnesium_toxicity', dose, entry)).toBe(expected);
  });

  it('raises nothing for breathing 14 without magnesium', () => {
    expect(openRuleCodes(labourWith(deleted(dose), breathing('04:05+1', 14)), '04:05+1')).toEqual(
      [],
    );
  });

  it('resolves only once the latest of each is normal', () => {
    const entries = [dose, reflex('04:00+1', 'absent'), breathing('04:30+1', 18)];

    expect(status('magnesium_toxicity', ...entries)).toBe('urgent');
    expect(status('magnesium_toxicity', ...entries, reflex('05:00+1', 'present'))).toBe('resolved');
  });
});

describe('low urine', () => {
  const passed = (clock, ml) => urine(`${clock}+1`, undefined, undefined, ml);

  it.each([
    ['119 mL after four hours', [passed('07:05', 119)], 'open'],
    ['120 mL after four hours', [passed('07:05', 120)], 'none'],
    ['a small volume before four hours', [passed('07:04', 30)], 'none'],
    ['two volumes that make 120 mL', [passed('04:01', 60), passed('08:00', 60)], 'none'],
    ['a volume that is four hours old', [passed('04:00', 60), passed('08:00', 60)], 'open'],
    ['a dipstick alone', [urine('08:00+1', '0')], 'none'],
    ['enough urine later', [passed('08:00', 60), passed('09:00', 60)], 'resolved'],
  ])('is judged for %s', (_, entries, expected) => {
    expect(status('urine_low', dose, ...entries)).toBe(expected);
  });

  it('counts the four hours from the first dose', () => {
    expect(status('urine_low', dose, drug('07:00+1', 'MgSO4'), passed('07:05', 50))).toBe('open');
  });

  it('needs magnesium', () => {
    expect(status('urine_low', passed('08:00', 50))).toBe('none');
  });
});
