import {
  assessed,
  at,
  bp,
  caseAdmitted,
  changed,
  closing,
  fhr,
  labourWith,
  note,
  openRuleCodes,
  warningStatus,
} from '../../test/labours';
import { episodesByTodaysRules, updateClosedWarnings } from './closedWarnings';

const NOW = at('23:00');
const closed = closing('12:00');

// An earlier rule warned of this heart rate. Today's does not.
const borderline = fhr('10:00', 115);
const byOldRule = episodesByTodaysRules(labourWith(changed(borderline, { valueNum: 105 })), NOW);

const closedWith = (closedWarnings, ...entries) =>
  labourWith(caseAdmitted('08:00', { closedWarnings }), closed, ...entries);

function afterLateEntry(kept, entries, late) {
  const before = closedWith(kept, ...entries);
  const after = closedWith(kept, ...entries, late);
  return closedWith(updateClosedWarnings(kept, before, after, NOW), ...entries, late);
}

it("keeps a warning that today's rules would not raise", () => {
  expect(openRuleCodes(closedWith(byOldRule, borderline))).toEqual(['fhr_abnormal']);
});

it("marks that warning's reading as abnormal", () => {
  expect(assessed(closedWith(byOldRule, borderline)).abnormalIds).toContain(borderline.record.id);
});

it('gains no warning from a rule that came after the closing', () => {
  expect(openRuleCodes(closedWith([], fhr('10:00', 105)))).toEqual([]);
});

it('is not changed by a note', () => {
  expect(openRuleCodes(afterLateEntry([], [fhr('10:00', 105)], note('13:00', 'Pulang')))).toEqual(
    [],
  );
});

it("adds a late reading's warning beside those that it had", () => {
  expect(openRuleCodes(afterLateEntry(byOldRule, [borderline], bp('11:00', 150, 95)))).toEqual([
    'fhr_abnormal',
    'bp_high',
  ]);
});

it('lets a late normal reading resolve a warning', () => {
  const slow = fhr('10:00', 105);
  const kept = episodesByTodaysRules(labourWith(slow), NOW);

  expect(warningStatus('fhr_abnormal', afterLateEntry(kept, [slow], fhr('10:15', 140)))).toBe(
    'resolved',
  );
});
