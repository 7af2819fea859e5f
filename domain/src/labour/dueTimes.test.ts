import {
  assessed,
  at,
  birth,
  bladder,
  bp,
  caseAdmitted,
  closing,
  contraction,
  dilation,
  edited,
  fhr,
  iso,
  labourWith,
  ofTwin,
  placenta,
  pulse,
  temp,
  uterus,
} from '../../test/labours';

const dueOf = (type, ...entries) =>
  assessed(labourWith(...entries), '12:00').due.find((due) => due.type === type)?.at;

describe('in the first stage', () => {
  it.each([
    ['fhr', '10:30', fhr('10:00', 140)],
    ['contraction', '10:30', contraction('10:00', 3, 40)],
    ['pulse', '10:30', pulse('10:00', 80)],
    ['temp', '12:00', temp('10:00', 37)],
    ['bp', '14:00', bp('10:00', 120, 80)],
    ['dilation', '14:00', dilation('10:00', 5)],
  ])('makes %s taken at 10:00 due at %s', (type, clock, entry) => {
    expect(dueOf(type, entry)).toBe(at(clock));
  });

  it('makes what was never taken due at admission', () => {
    expect(dueOf('fhr')).toBe(at('08:00'));
  });

  it('wants an abnormal heart rate heard again in 15 minutes', () => {
    expect(dueOf('fhr', fhr('10:00', 170))).toBe(at('10:15'));
  });

  it('wants the cervix examined in two hours once right of the alert line', () => {
    expect(dueOf('dilation', dilation('08:00', 4), dilation('12:00', 5))).toBe(at('14:00'));
  });

  it('is not satisfied by a reading dated ahead', () => {
    expect(dueOf('fhr', fhr('10:00', 140), fhr('10:00+1', 140))).toBe(at('10:30'));
  });

  it('keeps asking for dilation while a 10 cm is dated ahead', () => {
    expect(dueOf('dilation', dilation('10:00', 3), dilation('10:00+1', 10))).toBe(at('14:00'));
  });

  it('keeps the second twin due when only the first was heard', () => {
    const { due } = assessed(
      labourWith(caseAdmitted('08:00', { fetusCount: 2 }), ofTwin(1, fhr('10:00', 140))),
    );

    expect(due.filter(({ type }) => type === 'fhr')).toEqual([
      { type: 'fhr', fetus: 2, at: at('08:00') },
      { type: 'fhr', fetus: 1, at: at('10:30') },
    ]);
  });

  it("wants a twin's heart rate from when she was found", () => {
    const found = caseAdmitted('08:00', { fetusCount: 2, twinsFoundAt: iso('11:50') });

    expect(dueOf('fhr', found, fhr('11:45', 140))).toBe(at('11:50'));
  });
});

describe('a third fetus who was added to twins', () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2, twinsFoundAt: iso('09:00') });
  const triplets = edited('11:00', twins, { fetusCount: 3 });
  const heartRateDueOf = (fetus, ...entries) =>
    assessed(labourWith(triplets, ...entries), '11:00').due.find(
      (due) => due.type === 'fhr' && due.fetus === fetus,
    ).at;

  it('is owed a heart rate from that edit', () => {
    expect(heartRateDueOf(3)).toBe(at('11:00'));
  });

  it("leaves the second twin's time alone", () => {
    expect(heartRateDueOf(2)).toBe(at('09:00'));
  });

  it('is owed one from the second birth, if that came before the edit', () => {
    expect(heartRateDueOf(3, birth('10:30'), birth('10:55', { fetus: 2 }))).toBe(at('10:55'));
  });
});

describe('in the second stage', () => {
  const fullyDilated = dilation('10:00', 10);

  it('wants the heart rate every 5 minutes', () => {
    expect(dueOf('fhr', fullyDilated, fhr('10:00', 140))).toBe(at('10:05'));
  });

  it('wants a heart rate that was on time at once, and not before the stage began', () => {
    expect(dueOf('fhr', fullyDilated, fhr('09:35', 140))).toBe(at('10:00'));
  });

  it('leaves a heart rate overdue from the first stage', () => {
    expect(dueOf('fhr', fullyDilated, fhr('09:10', 140))).toBe(at('09:40'));
  });

  it("wants an unexpected twin's heart rate from the first birth, not from the admission", () => {
    const twins = caseAdmitted('08:00', { fetusCount: 2 });

    expect(dueOf('fhr', twins, fullyDilated, birth('10:20'))).toBe(at('10:20'));
  });

  it("leaves a known twin's heart rate overdue at the first birth", () => {
    const twins = caseAdmitted('08:00', { fetusCount: 2 });
    const heard = ofTwin(2, fhr('10:00', 140));

    expect(dueOf('fhr', twins, fullyDilated, heard, birth('10:20'))).toBe(at('10:05'));
  });

  it('wants contractions every 15 minutes', () => {
    expect(dueOf('contraction', fullyDilated, contraction('10:00', 5, 50))).toBe(at('10:15'));
  });

  it('stops asking for dilation', () => {
    expect(dueOf('dilation', fullyDilated)).toBeUndefined();
  });
});

describe('after the birth', () => {
  const delivered = [birth('09:50'), placenta('10:00')];

  it.each(['fhr', 'contraction', 'dilation'])('stops asking for %s', (type) => {
    expect(dueOf(type, ...delivered)).toBeUndefined();
  });

  it.each(['bp', 'pulse', 'temp', 'uterus', 'bladder', 'blood_loss'])(
    'first wants %s 15 minutes later',
    (type) => {
      expect(dueOf(type, ...delivered)).toBe(at('10:05'));
    },
  );

  it.each([
    ['10:45', '11:00'],
    ['11:00', '11:30'],
    ['11:30', '12:00'],
    ['11:40', '12:00'],
  ])('follows a check at %s with one at %s', (taken, next) => {
    expect(dueOf('uterus', ...delivered, uterus(taken, 'firm'))).toBe(at(next));
  });

  it('keeps to 15 minutes for as long as the placenta is in', () => {
    expect(dueOf('bp', birth('09:50'), bp('12:00', 120, 80))).toBe(at('12:15'));
  });

  it('wants the temperature hourly', () => {
    expect(dueOf('temp', ...delivered, temp('10:15', 37))).toBe(at('11:15'));
  });

  it('ends the close watch two hours after the placenta', () => {
    expect(dueOf('bladder', ...delivered, bladder('12:00', 'empty'))).toBeUndefined();
  });
});

it('has nothing due in a closed case', () => {
  expect(assessed(labourWith(closing('10:00'))).due).toEqual([]);
});

describe('right of the alert line', () => {
  const slowLabour = [dilation('05:00', 4), dilation('09:00', 5)];

  it('stops asking for dilation at 10 cm', () => {
    expect(dueOf('dilation', ...slowLabour, dilation('11:30', 10))).toBeUndefined();
  });

  it('stops asking for dilation at the birth', () => {
    expect(dueOf('dilation', ...slowLabour, birth('10:30'))).toBeUndefined();
  });
});
