import { at, caseAdmitted, enteredAt, fhr, labourWith } from '@lahira/domain/test/labours';
import { quietUntilOf } from './quietUntilOf';

const quietUntil = (...entries) => quietUntilOf(labourWith(...entries), at('12:02'));

it('gives her five minutes to start copying after a back-dated admission', () => {
  expect(quietUntil(enteredAt('12:00', caseAdmitted('08:00')))).toBe(at('12:05'));
});

it('waits five minutes after a copied reading', () => {
  expect(quietUntil(enteredAt('12:02', fhr('09:00', 140)))).toBe(at('12:07'));
});

it('does not wait after a reading that is entered 35 minutes late', () => {
  expect(quietUntil(enteredAt('12:00', fhr('11:25', 140)))).toBeUndefined();
});

it('is not silenced by an entry from a clock that runs ahead', () => {
  expect(quietUntil(enteredAt('18:00', fhr('09:00', 140)))).toBeUndefined();
});
