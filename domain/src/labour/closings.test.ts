import {
  assessed,
  birth,
  changed,
  closing,
  iso,
  labourWith,
  reopening,
  warningStatus,
} from '../../test/labours';

const closedBeforePlacenta = (...later) => labourWith(...later, birth('09:50'), closing('10:00'));

describe('a case that is reopened only to be corrected', () => {
  const labour = closedBeforePlacenta(reopening('12:00'));

  it('has nothing to ring for', () => {
    expect(assessed(labour)).toMatchObject({ due: [], deadlines: [] });
  });

  it('passes no time limit', () => {
    expect(warningStatus('placenta_retained', labour)).toBe('none');
  });

  it('passes none by being closed again either', () => {
    const again = changed(closing('13:00'), { closingNumber: 2, careEndedAt: iso('10:00') });

    expect(
      warningStatus('placenta_retained', labourWith(birth('09:50'), reopening('12:00'), again)),
    ).toBe('none');
  });
});

it('runs the time limits again when her care goes on', () => {
  expect(warningStatus('placenta_retained', closedBeforePlacenta(reopening('12:00', true)))).toBe(
    'urgent',
  );
});
