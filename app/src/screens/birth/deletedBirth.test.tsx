import { timelineOf } from '@lahira/domain';
import { birth, deleted, placenta } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, tap } from '../../../test/renderApp';

it('waits for the placenta again when Baby born follows a deleted birth', async () => {
  const app = await atBedside([
    deleted(birth('09:00')),
    placenta('09:10', { placentaComplete: true }),
  ]);

  await tap('Baby born');

  expect(timelineOf(await app.stored()).stage).toBe('third');
});

it("takes back a stray Baby born from the baby's card", async () => {
  await atBedside([birth('09:55')]);
  await tap('Not born yet: delete this birth', 'Delete');

  expect(await screen.findByRole('button', { name: 'Full exam' })).toBeVisible();
});
