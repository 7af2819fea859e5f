import {
  at,
  babyCheck,
  birth,
  byDewi,
  caseAdmitted,
  iso,
  labourWith,
  placenta,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, tap } from '../../../test/renderApp';
import { birthSchema } from './babySchema';

const TWINS = caseAdmitted('08:00', { fetusCount: 2 });

it.each([
  ['birth_after_placenta', '09:21'],
  ['births_out_of_order', '08:59'],
])("the Birth form gives %s for twin 2's birth at %s", (message, clock) => {
  const labour = labourWith(TWINS, birth('09:00'), birth('09:10', { fetus: 2 }), placenta('09:20'));
  const { error } = birthSchema(labour, 2, () => at('10:00')).safeParse({ birthAt: iso(clock) });

  expect(error.issues).toMatchObject([{ message, path: ['birthAt'] }]);
});

describe('one tap', () => {
  it('clears an earlier placenta if she agrees', async () => {
    const app = await atBedside([TWINS, birth('09:00'), placenta('09:10')]);
    await tap('Baby 2 born', 'Record the birth');

    const { births, deliveryNotes } = await app.stored();
    expect([births.length, deliveryNotes.placentaAt]).toEqual([2, undefined]);
  });

  it("asks for twin 1's time when twin 2 is already born", async () => {
    await atBedside([TWINS, birth('09:00', { fetus: 2 })]);
    await tap('Baby 1 born');

    expect(await screen.findByText('Time of birth')).toBeVisible();
  });

  it('does not put the placenta before the birth', async () => {
    const app = await atBedside([birth('10:02')]);
    await tap('Placenta: Delivered');

    expect((await app.stored()).deliveryNotes).toBeUndefined();
  });
});

it("refuses a baby's check that is dated before its birth", async () => {
  const app = await atBedside([birth('09:55')]);
  await tap('Add', 'Add Baby check', 'Time: Now');
  await choose('Time', '10 min ago');
  await choose('Baby’s condition', /^Well/);
  await tap(/^Save Baby/);

  expect(screen.getByText('That is before the birth')).toBeVisible();
  expect((await app.stored()).observations).toEqual([]);
});

it("refuses to move a birth past the baby's own check", () => {
  const labour = labourWith(birth('09:00'), babyCheck('09:15', 'well'));
  const { error } = birthSchema(labour, 1, () => at('10:00')).safeParse({ birthAt: iso('09:16') });

  expect(error.issues).toMatchObject([{ message: 'birth_after_baby_check' }]);
});

it("asks before a second twin's birth if a colleague has only just recorded the first", async () => {
  const app = await atBedside([TWINS, byDewi(birth('10:00'))]);
  await tap('Baby 2 born');

  expect(screen.getByText('Is baby 2 born too?')).toBeVisible();
  expect((await app.stored()).births).toHaveLength(1);
});
