import { MINUTE } from '@lahira/domain';
import { fakeServices } from '../../test/fakeServices';
import { createFileSharer } from './createFileSharer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [9, 1],
  [10, 0],
])('%i minutes after a share, leaves %i files on the phone', async (minutes, count) => {
  const services = fakeServices();
  await createFileSharer(services, console.error)(() => services.files.writeCsv('register', 'a;b'));

  await jest.advanceTimersByTimeAsync(minutes * MINUTE);

  expect(services.cache.size).toBe(count);
});
