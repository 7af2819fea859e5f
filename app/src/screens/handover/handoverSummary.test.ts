import { birth, bloodLoss, byDewi } from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { handoverText } from './handoverSummary';

it('tells the next midwife that a blood loss may be counted twice', () => {
  const losses = [bloodLoss('10:20', 300), byDewi(bloodLoss('10:21', 250))];

  expect(handoverText(documentDataOf(birth('10:00'), ...losses))).toContain(
    'Check: Blood loss 300 mL (10:20) may be recorded twice',
  );
});
