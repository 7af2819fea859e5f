import { screen } from '@testing-library/react-native';
import { withPractice } from '../../../test/people';
import { renderApp, tap } from '../../../test/renderApp';

it('names the facility once on its own screens, for a midwife with two workplaces', async () => {
  await renderApp({ prepare: withPractice([]) });

  await tap('Settings', 'Leave facility');

  expect(screen.getAllByText('Puskesmas Melati')).toHaveLength(1);
});
