import { fhr } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, tap } from '../../../test/renderApp';

it('takes back a stray Baby born before any examination', async () => {
  const app = await atBedside();

  await tap('Baby born', 'Undo');

  expect((await app.stored()).births).toMatchObject([{ deleted: true }]);
});

it('opens the next reading from a tap on the latest one', async () => {
  await atBedside([fhr('09:55', 140)]);

  await tap(/^FHR/);

  expect(screen.getByRole('heading', { name: 'Fetal heart rate' })).toBeVisible();
});
