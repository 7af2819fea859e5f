import { iso } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { changesIn } from './changesIn';

const line = (entity, clock, fields) => ({ entity, fields, editedAt: iso(clock), state: 'synced' });
const closed = (clock) => line('outcome', clock, { mode: 'referred_out' });

it('lists a closing that a reopening took back, and not the one that stands', () => {
  const lines = [closed('10:00'), line('reopening', '10:30', { reason: 'Early' }), closed('11:00')];

  expect(changesIn(lines, documentDataOf())).toMatchObject([
    { editedAt: iso('10:00'), text: expect.stringContaining('Case closed') },
  ]);
});

it('lists no closing when a colleague only repeated it', () => {
  const repeated = { ...line('outcome', '10:01', {}), before: { mode: 'referred_out' } };

  expect(changesIn([closed('10:00'), repeated], documentDataOf())).toEqual([]);
});
