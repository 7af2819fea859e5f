import { fhr } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { SARI } from '../../../test/oldSqlite';
import { atBedside, tap } from '../../../test/renderApp';

it('lets a coordinator share the case as FHIR with no signal', async () => {
  const app = await atBedside([fhr('09:00', 144)], { user: { ...SARI, role: 'coordinator' } });

  await tap('More', /^Papers/, /^FHIR file/);

  expect(JSON.parse(app.services.shared[0]).entry).toContainEqual(
    expect.objectContaining({
      resource: expect.objectContaining({ valueQuantity: expect.objectContaining({ value: 144 }) }),
    }),
  );
});

it('does not offer it to a midwife', async () => {
  await atBedside([], { user: { ...SARI, role: 'midwife' } });

  await tap('More', /^Papers/);

  expect(screen.queryByText('FHIR file')).toBeNull();
});
