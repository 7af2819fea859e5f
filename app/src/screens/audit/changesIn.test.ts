import { caseAdmitted, iso } from '@lahira/domain/test/labours';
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

describe('a blank of the admission that is filled in later', () => {
  const changesBy = (fields) =>
    changesIn(
      [{ ...line('case', '11:00', fields), before: caseAdmitted('08:00').record }],
      documentDataOf(),
    );

  it.each([
    ['Number of fetuses: 2', { fetusCount: 2 }],
    ['Risk factors: Not head-down', { riskFactors: ['not_head_down'] }],
  ])('is listed if it adds a risk, as with "%s"', (text, fields) => {
    expect(changesBy(fields)).toMatchObject([
      { editedAt: iso('11:00'), text: expect.stringContaining(text) },
    ]);
  });

  it('is not listed otherwise', () => {
    expect(changesBy({ village: 'Sukamaju' })).toEqual([]);
  });
});
