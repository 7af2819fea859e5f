import { birth } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, tap } from '../../../test/renderApp';

it('refuses a stillbirth with an Apgar', async () => {
  await atBedside([birth('09:00', { apgar1: 8 })]);
  await tap(/^Baby born/);
  await choose('Condition at birth', 'Stillborn');
  await tap('Save');

  expect(screen.getByText('A stillborn baby has no Apgar above 0')).toBeVisible();
});
