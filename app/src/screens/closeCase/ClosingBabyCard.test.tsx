import { referral } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, tap } from '../../../test/renderApp';

it('does not presume that whoever closes a referral attended the birth', async () => {
  await atBedside([referral('09:00', { destination: 'RSUD' })]);

  await tap('More', 'Close case');

  expect(screen.getByRole('radio', { name: 'Sari' })).not.toBeChecked();
});
