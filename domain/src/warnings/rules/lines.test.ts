import { dilation, labourWith, warningStatus } from '../../../test/labours';

const start = dilation('10:00', 4);

it.each([
  ['11:00', 'alert_line', 'none'],
  ['11:01', 'alert_line', 'open'],
  ['14:44', 'alert_line', 'open'],
  ['14:45', 'alert_line', 'urgent'],
  ['15:00', 'action_line', 'none'],
  ['15:01', 'action_line', 'urgent'],
])('after 4 cm at 10:00, 5 cm at %s makes %s %s', (clock, ruleCode, status) => {
  expect(warningStatus(ruleCode, labourWith(start, dilation(clock, 5)))).toBe(status);
});

it('resolves the alert when a later examination is back on the line', () => {
  expect(
    warningStatus('alert_line', labourWith(start, dilation('12:00', 5), dilation('14:00', 8))),
  ).toBe('resolved');
});
