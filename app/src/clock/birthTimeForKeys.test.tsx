import { minuteOf } from '@lahira/domain';
import { at, birth } from '@lahira/domain/test/labours';
import { atBedside, choose, tap } from '../../test/renderApp';
import { moveEntriesFromTenToOne, prepare } from '../../test/settableClock';

const justAfterTen = (...entries) => atBedside(entries, { prepare, clock: '10:00:20' });

it('moves a birth and a placenta that were set with keys, when the clock is corrected', async () => {
  const app = await justAfterTen();
  await tap('More', /^Birth, injection and placenta/);
  await choose('Time of birth', '09:40');
  await choose('Placenta delivered', '09:50');
  await tap('Save');

  await moveEntriesFromTenToOne();

  const { births, deliveryNotes } = await app.stored();
  expect([births[0].birthAt, deliveryNotes.placentaAt].map(minuteOf)).toEqual([
    at('12:40'),
    at('12:50'),
  ]);
});

it('moves a reading from before the birth together with that birth', async () => {
  const app = await justAfterTen();
  await tap('Baby born', 'Taken before the birth: Dilation');
  await choose('Dilation', '10');
  await tap('Save Dilation 10 cm');
  await choose('Time', '09:40');

  await moveEntriesFromTenToOne();

  expect(minuteOf((await app.stored()).observations[0].takenAt)).toBe(at('12:40'));
});

it('leaves a time that was counted from a birth which the server already has', async () => {
  const app = await justAfterTen(birth('09:30:20'));
  await tap('Vitamin K1: Done now', 'More', /^Birth, injection and placenta/);
  await choose('Placenta delivered', '09:40');
  await tap('Save');

  await moveEntriesFromTenToOne();

  expect(minuteOf((await app.stored()).deliveryNotes.placentaAt)).toBe(at('09:40'));
});
