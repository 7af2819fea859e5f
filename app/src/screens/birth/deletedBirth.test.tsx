import { timelineOf } from '@lahira/domain';
import { birth, deleted, placenta } from '@lahira/domain/test/labours';
import { atBedside, tap } from '../../../test/renderApp';

it('waits for the placenta again when Baby born follows a deleted birth', async () => {
  const app = await atBedside([
    deleted(birth('09:00')),
    placenta('09:10', { placentaComplete: true }),
  ]);

  await tap('Baby born');

  expect(timelineOf(await app.stored()).stage).toBe('third');
});
