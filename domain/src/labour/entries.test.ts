import {
  babyCheck,
  birth,
  byDewi,
  dilation,
  drug,
  injection,
  inTurn,
  labourWith,
  note,
  pulse,
  sign,
} from '../../test/labours';
import { entriesOf } from './entries';

const orderOf = (...entries) => entriesOf(labourWith(...entries)).map(({ entity }) => entity);

describe('in the minute of a birth', () => {
  it('lists an examination before it', () => {
    expect(orderOf(birth('10:00'), dilation('10:00', 10))).toEqual(['observation', 'birth']);
  });

  it('lists the injection after it', () => {
    expect(orderOf(birth('10:00'), injection('10:00'))).toEqual(['birth', 'medication']);
  });

  it("lists the baby's check after it", () => {
    expect(orderOf(birth('10:00'), babyCheck('10:00', 'well'))).toEqual(['birth', 'observation']);
  });
});

it('lists an injection as it was entered in any other minute', () => {
  const entered = inTurn(injection('10:01'), pulse('10:01', 80));

  expect(orderOf(birth('10:00'), ...entered)).toEqual(['birth', 'medication', 'observation']);
});

describe('within a minute, whichever record a phone received first', () => {
  const recordsIn = (...entries) => entriesOf(labourWith(...entries)).map(({ record }) => record);

  it('lists actions as she tapped them', () => {
    const [second, first] = [note('10:00:40', 'IV line'), note('10:00:10', 'Help called')];

    expect(recordsIn(second, first)).toEqual([first.record, second.record]);
  });

  it('lists the first twin first', () => {
    const [second, first] = [birth('10:00', { fetus: 2 }), birth('10:00')];

    expect(recordsIn(second, first)).toEqual([first.record, second.record]);
  });

  it("lists two midwives' readings in one order", () => {
    const [saris, dewis] = [pulse('10:00', 80), byDewi(pulse('10:00', 84))];

    expect(recordsIn(saris, dewis)).toEqual(recordsIn(dewis, saris));
  });
});

describe('an action within a minute', () => {
  it('stands between the entries that she made before and after it', () => {
    const [fit, magnesium] = inTurn(sign('10:00:05', 'fit'), drug('10:00:50', 'MgSO4'));

    expect(orderOf(fit, magnesium, note('10:00:10', 'Help called'))).toEqual([
      'observation',
      'note',
      'medication',
    ]);
  });

  it('stands before a birth that followed it', () => {
    expect(orderOf(birth('10:00:50'), note('10:00:10', 'Help called'))).toEqual(['note', 'birth']);
  });

  it('stands last if she picked its time, which has no seconds', () => {
    expect(orderOf(birth('10:00:50'), note('10:00', 'Ventilation'))).toEqual(['birth', 'note']);
  });
});
