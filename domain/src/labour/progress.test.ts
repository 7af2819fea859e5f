import {
  assessed,
  at,
  deleted,
  birth,
  caseAdmitted,
  dilation,
  labourWith,
  warningStatus,
} from '../../test/labours';

it('starts the lines at the first examination of 4 cm or more, four hours apart', () => {
  const { lines } = assessed(labourWith(dilation('08:00', 3.5), dilation('10:00', 4))).progress;

  expect(lines).toEqual({
    alert: { from: { at: at('10:00'), cm: 4 }, to: { at: at('16:00'), cm: 10 } },
    action: { from: { at: at('14:00'), cm: 4 }, to: { at: at('20:00'), cm: 10 } },
  });
});

it('moves the lines when the examination that started them is deleted', () => {
  const labour = labourWith(deleted(dilation('10:00', 4)), dilation('12:00', 5));

  expect(assessed(labour).progress.start).toEqual({ at: at('12:00'), cm: 5 });
});

it('warns when a woman admitted at 7 cm is still 7 cm three hours later', () => {
  expect(warningStatus('alert_line', labourWith(dilation('10:00', 7), dilation('13:00', 7)))).toBe(
    'open',
  );
});

it('judges across midnight', () => {
  const labour = labourWith(dilation('23:00', 4), dilation('02:00+1', 5));

  expect(warningStatus('alert_line', labour, '02:00+1')).toBe('open');
});

it('does not take the same clock time a day later for the same moment', () => {
  const labour = labourWith(dilation('10:00', 4), dilation('11:00+1', 5));

  expect(warningStatus('action_line', labour, '11:00+1')).toBe('urgent');
});

it('ignores seconds, so an examination on the line stays on it', () => {
  expect(
    warningStatus('alert_line', labourWith(dilation('10:00:05', 4), dilation('14:00:50', 8))),
  ).toBe('none');
});

it('draws no lines for a first examination of 10 cm', () => {
  expect(assessed(labourWith(dilation('10:00', 10))).progress.lines).toBeUndefined();
});

it('does not judge a repeated 10 cm', () => {
  const labour = labourWith(dilation('10:00', 8), dilation('12:00', 10), dilation('13:00', 10));

  expect(warningStatus('alert_line', labour)).toBe('none');
});

it('does not judge a 10 cm between twins', () => {
  const labour = labourWith(
    caseAdmitted('08:00', { fetusCount: 2 }),
    dilation('10:00', 8),
    birth('11:50'),
    dilation('12:20', 10),
  );

  expect(warningStatus('alert_line', labour)).toBe('none');
});

it('judges a value under 10 cm that follows a 10', () => {
  const labour = labourWith(dilation('10:00', 8), dilation('12:00', 10), dilation('13:00', 9));

  expect(warningStatus('alert_line', labour)).toBe('open');
});

it('counts a finding below the starting one as no progress, not as less', () => {
  expect(warningStatus('action_line', labourWith(dilation('10:00', 6), dilation('13:00', 3)))).toBe(
    'none',
  );
});

it('gives the pace between the last two examinations', () => {
  const labour = labourWith(dilation('08:00', 4), dilation('10:00', 6), dilation('14:00', 8));

  expect(assessed(labour).progress.cmPerHour).toBe(0.5);
});
