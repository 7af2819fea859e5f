import {
  acknowledgement,
  at,
  birth,
  caseAdmitted,
  descent,
  dilation,
  iso,
  labourWith,
  warningOf,
  warningStatus,
} from '../../../test/labours';

const status = (details, ...entries) =>
  warningStatus('admission_risk', labourWith(caseAdmitted('08:00', details), ...entries));

it.each([
  [{}, 'none'],
  [{ gestationWeeks: 37 }, 'none'],
  [{ gestationWeeks: undefined }, 'none'],
  [{ gestationWeeks: 36 }, 'open'],
  [{ fetusCount: 2 }, 'open'],
  [{ riskFactors: ['previous_caesarean'] }, 'open'],
  [{ riskFactors: ['bleeding'] }, 'urgent'],
  [{ riskFactors: ['jaundice', 'cord_prolapse'] }, 'urgent'],
])('an admission with %j is %s', (details, expected) => {
  expect(status(details)).toBe(expected);
});

it('stays open after the first twin', () => {
  expect(status({ fetusCount: 2 }, birth('10:00'))).toBe('open');
});

it('resolves at the last birth', () => {
  expect(status({ fetusCount: 2 }, birth('10:00'), birth('10:10', { fetus: 2 }))).toBe('resolved');
});

it('opens again when another risk factor is ticked', () => {
  const known = { riskFactors: ['jaundice'] };
  const seen = acknowledgement('08:05', 'admission_risk', labourWith(caseAdmitted('08:00', known)));

  expect(status(known, seen)).toBe('acknowledged');
  expect(status({ riskFactors: ['jaundice', 'infection'] }, seen)).toBe('open');
});

describe('twins who were found after the admission', () => {
  const found = caseAdmitted('08:00', { fetusCount: 2, twinsFoundAt: iso('10:10') });
  const openedAt = (...entries) => warningOf('admission_risk', labourWith(...entries))?.first.at;

  it('are a risk from when they were found', () => {
    expect(openedAt(found)).toBe(at('10:10'));
  });

  it('are a risk from the first birth, if the admission was edited after it', () => {
    expect(openedAt(found, birth('09:50'))).toBe(at('09:50'));
  });

  it('stay acknowledged when a colleague turns out to have found them sooner', () => {
    const seen = acknowledgement('10:15', 'admission_risk', labourWith(found));

    expect(status({ fetusCount: 2, twinsFoundAt: iso('09:40') }, seen)).toBe('acknowledged');
  });
});

describe('a high head', () => {
  const headStatus = (para, ...entries) =>
    warningStatus('head_high', labourWith(caseAdmitted('08:00', { para }), ...entries));

  it.each([
    [0, 4, 5, 'open'],
    [undefined, 4, 5, 'open'],
    [1, 4, 5, 'none'],
    [0, 3, 5, 'none'],
    [0, 4, 4, 'none'],
  ])('with para %s at %s cm and %s/5 is %s', (para, cm, fifths, expected) => {
    expect(headStatus(para, dilation('09:00', cm), descent('09:00', fifths))).toBe(expected);
  });

  it.each([
    ['a lower head', descent('11:00', 4)],
    ['the birth', birth('11:00')],
  ])('resolves with %s', (_, entry) => {
    expect(headStatus(0, dilation('09:00', 4), descent('09:00', 5), entry)).toBe('resolved');
  });
});
