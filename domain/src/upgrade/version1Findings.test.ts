import { CASE_ID } from '../../test/labours';
import { upgradeSeen } from './version1Findings';

it.each([
  ['fetus=1 offScale=absent type=fhr', { type: 'fhr', code: 'absent' }],
  ['count=6 fetus=1 seconds=40 type=contraction', { valueNum: 6, valueNum2: 40 }],
  ['code=M fetus=1 type=liquor', { code: 'M' }],
  ['fetus=1 grade=3 type=moulding', { code: '3' }],
  ['fetus=2 score=6 type=apgar', { fetus: 2, score: 6 }],
])('reads "%s"', (values, expected) => {
  expect(upgradeSeen([`at=1799290800000 id=${CASE_ID} ${values}`])).toMatchObject([expected]);
});

it('leaves out text that is no finding', () => {
  expect(upgradeSeen(['at=soon'])).toEqual([]);
});
