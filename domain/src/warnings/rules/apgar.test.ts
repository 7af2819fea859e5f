import { birth, labourWith, warningStatus } from '../../../test/labours';

it.each([
  [{ apgar5: 7 }, 'none'],
  [{ apgar5: 6 }, 'urgent'],
  [{ apgar5: 0 }, 'urgent'],
  [{ apgar1: 7 }, 'none'],
  [{ apgar1: 6 }, 'urgent'],
  [{ apgar1: 3, apgar5: 7 }, 'resolved'],
  [{ apgar1: 3, apgar5: 6 }, 'urgent'],
  [{ apgar5: 0, liveBirth: false }, 'none'],
])('a birth with %j is %s', (details, status) => {
  expect(warningStatus('apgar_low', labourWith(birth('10:00', details)))).toBe(status);
});
