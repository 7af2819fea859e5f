import {
  babyCheck,
  birth,
  dilation,
  injection,
  inTurn,
  labourWith,
  pulse,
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
