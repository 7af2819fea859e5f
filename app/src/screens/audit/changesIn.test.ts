import { iso } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { changesIn } from './changesIn';

const closed = (clock) => ({
  entity: 'outcome',
  fields: { mode: 'referred_out' },
  editedAt: iso(clock),
  state: 'synced',
});

it('lists a closing that a later one replaced, and not the one that stands', () => {
  expect(changesIn([closed('10:00'), closed('11:00')], documentDataOf())).toMatchObject([
    { editedAt: iso('10:00'), text: expect.stringContaining('Case closed') },
  ]);
});
