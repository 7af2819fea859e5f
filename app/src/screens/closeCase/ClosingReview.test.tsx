import { birth, placenta, uterus } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, tap } from '../../../test/renderApp';

it('points out an answer of no atony that was given before a soft uterus', async () => {
  await atBedside([
    birth('09:00', { mode: 'spontaneous_vaginal' }),
    placenta('09:10', { atony: false }),
    uterus('09:45', 'soft'),
  ]);

  await tap('Close case', 'Review');

  expect(
    screen.getByText('The delivery notes say No, but her record has signs of: Uterine atony'),
  ).toBeVisible();
});
