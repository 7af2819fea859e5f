import { birth, caseAdmitted, drug, iso, oxytocin } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, tap, type } from '../../../../test/renderApp';

it('chooses no dose for her, even where only one was ever recorded', async () => {
  await atBedside([drug('08:30', 'miso (Cytotec)', '800 mcg rektal')]);

  await tap('Add', 'Add Drug', 'Misoprostol');

  expect(await screen.findByRole('radio', { name: '800 mcg rektal' })).not.toBeChecked();
});

it('adds the picked route to a typed dose', async () => {
  const app = await atBedside();
  await tap('Add', 'Add Drug', 'Tranexamic acid');

  await choose('Route', 'IV');
  await type({ Dose: '1 g' });
  await tap('Save Tranexamic acid 1 g IV');

  expect((await app.stored()).medications).toMatchObject([{ dose: '1 g IV' }]);
});

it('shows a drug that was picked in Indonesian in English', async () => {
  await atBedside([drug('09:00', 'Asam traneksamat', '1 g IV')]);

  await tap('Table');

  expect(screen.getByText(/Tranexamic acid 1 g IV/)).toBeVisible();
});

it('leads from oxytocin on the list to the drip in labour', async () => {
  const app = await atBedside();
  await tap('Add', 'Add Drug', 'Oxytocin', 'Drip');

  await choose('Drops a minute', '8');
  await tap(/^Save Oxytocin/);

  expect((await app.stored()).medications).toMatchObject([{ kind: 'oxytocin', dropsPerMin: 8 }]);
});

it('records 20 U in 500 mL after the birth, as a drug with its dose', async () => {
  const app = await atBedside([birth('09:30')]);
  await tap('Add', 'Add Oxytocin');

  await choose('Units are in', '500 mL');
  await choose('Units', '20');
  await choose('Wide open', 'Wide open');
  await tap(/^Save Oxytocin/);

  expect((await app.stored()).medications).toMatchObject([
    { kind: 'other', name: 'Oxytocin', dose: '20 U/500 mL drip, wide open' },
  ]);
});

it('still refuses 20 U in 500 mL in labour', async () => {
  await atBedside();
  await tap('Add', 'Add Oxytocin');

  await choose('Units are in', '500 mL');
  await choose('Units', '20');
  await tap('Save');

  expect(screen.getByText('U/L: Enter a number from 0 to 20')).toBeVisible();
});

it('can stop the drip of the labour after the birth', async () => {
  await atBedside([oxytocin('09:00', 8, 10), birth('09:30')]);

  await tap('Add', 'Add Oxytocin', 'Stop oxytocin');

  expect(screen.getByText('Saved Oxytocin stopped')).toBeVisible();
});

it('can stop a drip that was hung after the birth', async () => {
  await atBedside([birth('09:30'), drug('09:40', 'Oxytocin', '20 U/500 mL drip, wide open')]);

  await tap('Add', 'Add Oxytocin', 'Stop oxytocin');

  expect(screen.getByText('Saved Oxytocin stopped')).toBeVisible();
});

it("puts the baby's vitamin K1 on the birth record, and not among the drugs", async () => {
  const app = await atBedside([birth('09:30')]);

  await tap('Add', 'Add Drug', 'For the baby', /^Vitamin K1/);

  expect(await app.stored()).toMatchObject({
    births: [{ vitaminKAt: iso('10:00') }],
    medications: [],
  });
});

describe('whom a drug is for', () => {
  const TWINS = [
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:20'),
    birth('09:30', { fetus: 2 }),
  ];

  async function typeDrug(name, entries) {
    const app = await atBedside(entries);
    await tap('Add', 'Add Drug');
    await type({ 'Drug or fluid': name });
    return app;
  }

  it.each([
    ['in labour', []],
    ['after a stillbirth', [birth('09:30', { liveBirth: false })]],
  ])('is not asked %s', async (_, entries) => {
    await typeDrug('Vit K', entries);

    expect(screen.queryByRole('radio', { name: 'Mother' })).toBeNull();
  });

  it.each([
    ['Misoprostol', 0],
    ['Vit K', 1],
  ])('takes no tap for %s', async (name, patient) => {
    const app = await typeDrug(name, [birth('09:30')]);

    await tap(/^Save/);

    expect((await app.stored()).medications).toMatchObject([{ patient }]);
  });

  it('can be the mother for vitamin K', async () => {
    const app = await typeDrug('Vit K', [birth('09:30')]);

    await choose('For', 'Mother');
    await tap(/^Save/);

    expect((await app.stored()).medications).toMatchObject([{ patient: 0 }]);
  });

  it('is not guessed between twins', async () => {
    const app = await typeDrug('Vit K', TWINS);

    await tap(/^Save/);

    expect((await app.stored()).medications[0].patient).toBeUndefined();
  });

  it('can be given for an entry that named nobody', async () => {
    const app = await atBedside([...TWINS, drug('09:50', 'Vit K')]);
    await tap('Emergency', /Vit K/, 'Edit');

    await choose('For', 'Baby 2');
    await tap(/^Save/);

    expect((await app.stored()).medications).toMatchObject([{ patient: 2 }]);
  });
});

it('records another drug with its dose', async () => {
  const app = await atBedside();
  await tap('Add', 'Add Drug');

  await type({ 'Drug or fluid': 'RL', Dose: '500 mL IV' });
  await tap('Save RL 500 mL IV');

  expect((await app.stored()).medications).toMatchObject([
    { kind: 'other', name: 'RL', dose: '500 mL IV' },
  ]);
});

it('turns units in a bag into units a litre', async () => {
  const app = await atBedside();
  await tap('Add', 'Add Oxytocin');

  await choose('Units are in', '500 mL');
  await choose('Units', '5');
  await choose('Drops a minute', '8');
  await tap('Save Oxytocin 10 U/L, 8 drops/min');

  expect((await app.stored()).medications).toMatchObject([{ doseUnitsPerL: 10, dropsPerMin: 8 }]);
});

it("keeps the bag when she changes only the drip's rate", async () => {
  const app = await atBedside();
  await tap('Add', 'Add Oxytocin');
  await choose('Units are in', '500 mL');
  await choose('Units', '5');
  await choose('Drops a minute', '8');
  await tap(/^Save Oxytocin/, 'Add', 'Add Oxytocin');

  await choose('Drops a minute', '12');
  await tap(/^Save Oxytocin/);

  expect((await app.stored()).medications.at(-1)).toMatchObject({
    doseUnitsPerL: 10,
    bagMl: 500,
    dropsPerMin: 12,
  });
});
