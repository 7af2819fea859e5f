import { assessed, birth, bp, fhr, labourWith, referral } from '@lahira/domain/test/labours';
import { summariseCase } from './caseSummary';

function reasonWhenReferredAt(clock) {
  const labour = labourWith(
    fhr('08:30', 90),
    bp('08:30', 170, 110),
    birth('09:00'),
    referral(clock, { referralReason: undefined }),
  );
  return summariseCase(labour, assessed(labour)).details.referralReason;
}

it('counts a referral in labour under the fetal heart rate', () => {
  expect(reasonWhenReferredAt('08:40')).toEqual({ ruleCode: 'fhr_abnormal' });
});

it("counts a referral after the birth under the mother's own warning", () => {
  expect(reasonWhenReferredAt('09:10')).toEqual({ ruleCode: 'bp_high' });
});
