import { birth, dilation, iso, placenta } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, tap, type } from '../../../test/renderApp';

describe('a follow-up question', () => {
  beforeEach(async () => {
    await atBedside([birth('09:00')]);
    await tap('Delivery notes');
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
  await tap('Delivery notes');

  await choose('Placenta complete', 'No');
  await type({ 'Birth defect': 'Labioskizis' });
  await tap('Save');

  expect((await app.stored()).deliveryNotes).toMatchObject({
    placentaAt: iso('09:10'),
    placentaComplete: false,
    birthDefect: 'Labioskizis',
  });
});

it.each([
  ['Baby born', [dilation('09:30', 10)], 'Second stage for 30 min'],
  ['Placenta: Delivered', [birth('09:50')], 'Third stage for 10 min'],
])('takes "%s" back with Undo', async (stamp, entries, stage) => {
  await atBedside(entries);

  await tap(stamp, 'Undo');

  expect(await screen.findByText(stage)).toBeVisible();
});
