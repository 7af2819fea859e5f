import { birth, drug, iso, placenta } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, tap, type } from '../../../test/renderApp';

describe('a follow-up question', () => {
  beforeEach(async () => {
    await atBedside([birth('09:00')]);
    await tap('Delivery notes', 'Second stage');
  });

  it('is hidden at first', () => {
    expect(screen.queryByText('Reason for episiotomy')).toBeNull();
  });

  it('appears when its question is answered yes', async () => {
    await choose('Episiotomy', 'Yes');

    expect(screen.getByText('Reason for episiotomy')).toBeVisible();
  });
});

it("stores her answers beside the placenta's time", async () => {
  const app = await atBedside([birth('09:00'), placenta('09:10')]);
  await tap('Delivery notes', 'Third stage', 'Newborn');

  await choose('Placenta complete', 'No');
  await type({ 'Birth defect': 'Labioskizis' });
  await tap('Save');

  expect((await app.stored()).deliveryNotes).toMatchObject({
    placentaAt: iso('09:10'),
    placentaComplete: false,
    birthDefect: 'Labioskizis',
  });
});

describe('the usual course', () => {
  let app;

  beforeEach(async () => {
    app = await atBedside([birth('09:00'), placenta('09:10')]);
    await tap('Delivery notes');
  });

  it('is not stored unless she accepts it', async () => {
    await tap('Save');

    expect((await app.stored()).deliveryNotes.episiotomy).toBeUndefined();
  });

  it('keeps an answer that she gave herself', async () => {
    await tap('Second stage');
    await choose('Episiotomy', 'Yes');
    await tap('All of this is right', 'Save');

    expect((await app.stored()).deliveryNotes).toMatchObject({ episiotomy: true, atony: false });
  });

  it('is not dropped without a question', async () => {
    await tap('All of this is right', 'Back');

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });
});

it('takes methylergometrine from her drugs', async () => {
  const app = await atBedside([
    birth('09:00'),
    placenta('09:10', { atony: true }),
    drug('09:20', 'Methergin'),
  ]);

  await tap('Delivery notes', 'Save');

  expect((await app.stored()).deliveryNotes.atonyCare).toEqual(['methylergometrine']);
});

it('unfolds the section that holds an error', async () => {
  await atBedside([birth('09:00')]);
  await tap('Delivery notes', 'Newborn');
  await type({ 'Birth defect': 'x'.repeat(201) });

  await tap('Newborn', 'Save');

  expect(screen.getByText('At most 200 characters')).toBeVisible();
});
