import {
  acknowledgement,
  at,
  birth,
  caseAdmitted,
  descent,
  dilation,
  edited,
  fhr,
  iso,
  labourWith,
  ofTwin,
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

  it('are a risk from a second heart rate that was timed before the edit', () => {
    expect(openedAt(found, ofTwin(2, fhr('10:00', 140)))).toBe(at('10:00'));
  });

  it('stay acknowledged when a colleague turns out to have found them sooner', () => {
    const seen = acknowledgement('10:15', 'admission_risk', labourWith(found));

    expect(status({ fetusCount: 2, twinsFoundAt: iso('09:40') }, seen)).toBe('acknowledged');
  });
});

describe('a risk that was added to the admission later', () => {
  const jaundiced = edited('09:00', caseAdmitted('08:00'), { riskFactors: ['jaundice'] });
  const bleeding = edited('11:00', jaundiced, { riskFactors: ['bleeding', 'jaundice'] });
  const riskOf = (...entries) => warningOf('admission_risk', labourWith(...entries));

  it('is dated by the edit that ticked it', () => {
    expect(riskOf(bleeding).findings).toMatchObject([
      { code: 'jaundice', at: at('09:00') },
      { code: 'bleeding', at: at('11:00') },
    ]);
  });

  it('makes the warning urgent only from then', () => {
    expect(riskOf(bleeding).urgentSince).toBe(at('11:00'));
  });

  it('is not dated by a tick that she took back', () => {
    const unticked = edited('09:01', jaundiced, { riskFactors: undefined });

    expect(riskOf(edited('12:00', unticked, { riskFactors: ['jaundice'] })).first.at).toBe(
      at('12:00'),
    );
  });

  it('is dated by the birth, if it was ticked after it', () => {
    expect(riskOf(jaundiced, birth('08:30')).first.at).toBe(at('08:30'));
  });

  it('is preterm from the edit that first made it so', () => {
    const early = edited('09:00', caseAdmitted('08:00'), { gestationWeeks: 36 });

    expect(riskOf(edited('10:00', early, { gestationWeeks: 35 })).first.at).toBe(at('09:00'));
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
