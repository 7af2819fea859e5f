import { closing, pulse, reopening } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { eventsOf } from './eventsOf';

it.each([
  [
    'before the entries of its minute',
    [closing('09:00'), reopening('09:30:05'), pulse('09:30:40', 80)],
  ],
  [
    'after the closing of its minute',
    [pulse('09:30', 80), closing('09:30:10'), reopening('09:30:40')],
  ],
])('tells a reopening %s', (_, entries) => {
  const told = eventsOf(documentDataOf(...entries), []).map(({ record }) => record);

  expect(told.slice(-3)).toEqual(entries.map(({ record }) => record));
});
