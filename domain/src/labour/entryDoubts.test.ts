import {
  at,
  birth,
  caseAdmitted,
  changed,
  deleted,
  dilation,
  drug,
  fhr,
  iso,
  labourWith,
  liquor,
  ofTwin,
  oxytocin,
  referral,
} from '../../test/labours';
import { MOTHER } from '../records/patient';
import { toEntry } from './entries';
import { doubtsAbout } from './entryDoubts';

const doubtsOf = (entry, others, replacedId?) =>
  doubtsAbout(toEntry(entry), 'sari', labourWith(...others), at('12:00'), replacedId).map(
    ({ code }) => code,
  );

it.each([
  [
    'a dilation below an earlier one',
    'lower_than_earlier',
    dilation('11:00', 5),
    dilation('10:00', 6),
  ],
  [
    'a back-dated dilation above a later one',
    'higher_than_later',
    dilation('09:00', 8),
    dilation('10:00', 6),
  ],
  [
    'intact membranes after clear liquor',
    'intact_after_rupture',
    liquor('11:00', 'I'),
    liquor('10:00', 'C'),
  ],
  [
    'intact membranes after a rupture given at admission',
    'intact_after_rupture',
    liquor('11:00', 'I'),
    caseAdmitted('08:00', { ruptureAt: iso('06:00') }),
  ],
  [
    'liquor before intact membranes',
    'liquor_before_intact',
    liquor('09:00', 'C'),
    liquor('10:00', 'I'),
  ],
  ['a heart rate copied twice', 'already_recorded', fhr('10:00', 140), fhr('10:00:40', 140)],
  [
    'a stop before the drip was started',
    'drip_runs_later',
    oxytocin('09:00', 0),
    oxytocin('10:00', 8),
  ],
])('doubts %s as %s', (_, code, entry, other) => {
  expect(doubtsOf(entry, [other])).toEqual([code]);
});

it.each([
  ['a back-dated dilation that fits', dilation('09:00', 5), dilation('10:00', 6)],
  ['intact membranes before the rupture', liquor('09:00', 'I'), liquor('10:00', 'C')],
  ['an equal re-check at the bedside', fhr('12:00', 140), fhr('12:00', 140)],
  ["the other twin's equal heart rate", ofTwin(2, fhr('10:00', 140)), fhr('10:00', 140)],
  ['a reading entered again after its deletion', fhr('10:00', 140), deleted(fhr('10:00', 140))],
])('does not doubt %s', (_, entry, other) => {
  expect(doubtsOf(entry, [other])).toEqual([]);
});

it('does not compare a correction with its old self', () => {
  const old = dilation('10:00', 8);

  expect(doubtsOf(dilation('10:00', 6), [old], old.record.id)).toEqual([]);
});

it('has no doubt about the same drug for each twin in one minute', () => {
  const vitaminK = (patient) => changed(drug('11:00', 'Vit K'), { patient });

  expect(doubtsOf(vitaminK(2), [vitaminK(1)])).toEqual([]);
});

describe("a baby's drug corrected to be the mother's, who left without her baby", () => {
  function doubtsOfCorrecting(recordedBy) {
    const left = referral('10:00', { leftAt: iso('10:10') });
    const given = changed(drug('11:00', 'Ampicillin'), { patient: 1, recordedBy });
    const corrected = changed(given, { patient: MOTHER });
    return doubtsOf(corrected, [birth('09:00'), left, given], toEntry(given).record.id);
  }

  it('is doubted for its recorder, whom it would make an escort', () => {
    expect(doubtsOfCorrecting('sari')).toEqual(['mother_has_left']);
  });

  it('is not doubted for a colleague, whom it would not', () => {
    expect(doubtsOfCorrecting('dewi')).toEqual([]);
  });
});
