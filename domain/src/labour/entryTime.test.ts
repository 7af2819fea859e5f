import { at } from '../../test/labours';
import { timeOfEntryMadeNow } from './entryTime';

it.each([
  ['is now after an earlier reading', ['09:59'], '10:00:30'],
  ['moves to the next minute after a reading in this one', ['10:00'], '10:01'],
  ["follows a reading from a colleague's phone that is a little fast", ['10:02'], '10:03'],
  ['never goes more than five minutes ahead', ['10:05'], '10:05'],
  ['ignores a reading dated by a wrong clock', ['10:00+1'], '10:00:30'],
])('the time of an entry made now %s', (_, followed, time) => {
  expect(timeOfEntryMadeNow(at('10:00:30'), at('08:00'), followed.map(at))).toBe(at(time));
});
