import { at, birth, caseAdmitted, iso, labourWith, placenta } from '@lahira/domain/test/labours';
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

it('the Birth form refuses a stillbirth with an Apgar', async () => {
  await atBedside([birth('09:00', { apgar1: 8 })]);
  await tap(/^Baby born/);
  await choose('Condition at birth', 'Stillborn');
  await tap('Save');

  expect(screen.getByText('A stillborn baby has no Apgar above 0')).toBeVisible();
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
