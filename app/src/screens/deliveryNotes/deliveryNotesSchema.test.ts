import {
  assessed,
  at,
  birth,
  caseAdmitted,
  iso,
  labourWith,
  placenta,
} from '@lahira/domain/test/labours';
import { deliveryNotesSchema } from './deliveryNotesSchema';

function errorOfPlacentaAt(clock, ...entries) {
  const schema = deliveryNotesSchema(
    () => at('10:00'),
    assessed(labourWith(...entries)).milestones,
  );
  return schema.safeParse({ placentaAt: iso(clock) }).error?.issues[0].message;
}

it('accepts a placenta in the minute of the birth', () => {
  expect(errorOfPlacentaAt('09:00', birth('09:00'))).toBeUndefined();
});

it('refuses a placenta before the birth', () => {
  expect(errorOfPlacentaAt('08:59', birth('09:00'))).toBe('time_before_birth');
});

it('asks for the birth before it takes a placenta', () => {
  expect(errorOfPlacentaAt('09:10')).toBe('birth_not_recorded');
});

it("asks for the second twin's birth before it takes a placenta", () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });

  expect(errorOfPlacentaAt('09:10', twins, birth('09:00'))).toBe('birth_not_recorded');
});

it('accepts the stored time of a placenta that has no birth', () => {
  expect(errorOfPlacentaAt('09:10', placenta('09:10'))).toBeUndefined();
});
