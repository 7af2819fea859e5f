import {
  acknowledgement,
  birth,
  bloodLoss,
  caseAdmitted,
  changed,
  closing,
  fhr,
  handover,
  iso,
  labourWith,
  pulse,
  referral,
  reopening,
} from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf, NO_CORRECTIONS } from '../../../test/documentDataOf';
import { eventsOf } from './eventsOf';
import { timedAccountHtml } from './timedAccountHtml';

const accountOf = (...entries) =>
  timedAccountHtml(NO_CORRECTIONS, documentDataOf(...entries), PAPER_SIZES.A4);

it('tells a death in the order in which things happened', () => {
  const died = changed(closing('12:00'), {
    motherCondition: 'died',
    diedAt: iso('10:40'),
    deathCause: 'Atony',
  });
  const sent = referral('09:30', { leftAt: iso('10:15'), destination: 'RSUD' });

  expect(accountOf(died, sent, bloodLoss('09:20', 900), birth('09:00'))).toMatch(
    /09:00.*Baby born.*09:20.*900 mL.*WARNING.*09:30.*decided.*10:15.*RSUD.*10:40.*Atony.*12:00.*Case closed/s,
  );
});

it('tells a departure as an event, and not by the label of its field', () => {
  const sent = referral('09:30', { leftAt: iso('10:15'), destination: 'RSUD' });

  expect(accountOf(sent)).toContain('Left on referral · RSUD');
});

it('tells a reopening before the closing that followed it in the same minute', () => {
  const closedAgain = changed(closing('12:00:50'), { closingNumber: 2 });

  expect(accountOf(closedAgain, reopening('12:00:10'))).toMatch(/Case reopened.*Case closed/s);
});

it('tells the acknowledgements of one save in the same order on every phone', () => {
  const readings = [fhr('09:00', 90), pulse('09:00', 130)];
  const [first, second] = ['fhr_abnormal', 'pulse_high'].map((ruleCode) =>
    acknowledgement('09:05', ruleCode, labourWith(...readings)),
  );

  expect(accountOf(...readings, second, first)).toBe(accountOf(...readings, first, second));
});

it('tells a warning before its acknowledgement in the same minute', () => {
  const slow = fhr('09:00', 90);
  const answer = acknowledgement('09:00:30', 'fhr_abnormal', labourWith(slow));

  expect(accountOf(slow, answer)).toMatch(/FHR 90.*URGENT WARNING.*Acknowledged/s);
});

it('says when an entry was made long after its time', () => {
  expect(accountOf(changed(fhr('09:00', 140), { createdAt: iso('11:30') }))).toContain(
    'Sari · entered 11:30',
  );
});

it('opens a warning with the value that was known then', () => {
  expect(accountOf(fhr('09:00', 105), fhr('09:15', 70)).match(/WARNING[^<]*/)[0]).toContain('105');
});

it('does not call an absent pulse slow', () => {
  const absent = changed(pulse('09:00', 80), { valueNum: undefined, code: 'absent' });

  expect(accountOf(absent)).toContain('WARNING: No pulse felt');
});

it('names every risk that she was admitted with', () => {
  const admitted = caseAdmitted('08:00', { riskFactors: ['hypertension'], fetusCount: 2 });

  expect(accountOf(admitted).match(/WARNING[^<]*/)[0]).toMatch(/hypertension.*Multiple pregnancy/);
});

it('does not mark the mode of birth as abnormal when the baby is small', () => {
  const small = birth('09:00', { weightGrams: 2200, mode: 'spontaneous_vaginal' });

  expect(accountOf(small)).not.toContain('(!)');
});

it('says where a baby was referred to', () => {
  const sent = birth('09:00', { referredAt: iso('09:40'), destination: 'RSUD Kota' });

  expect(accountOf(sent)).toContain('Baby referred · RSUD Kota');
});

it('says to whom a handover was offered', () => {
  const offer = handover('09:00', 'sari', 'offered', { offeredTo: 'Dewi' });

  expect(eventsOf({ ...documentDataOf(offer), nameOf: (userId) => userId }, [])).toContainEqual(
    expect.objectContaining({ text: 'Handover offered to Dewi' }),
  );
});

it('says that a handover was withdrawn too late', () => {
  const account = accountOf(
    handover('09:00', 'sari', 'offered', { offeredTo: 'dewi' }),
    handover('09:03', 'dewi', 'accepted'),
    handover('09:05', 'sari', 'withdrawn'),
  );

  expect(account).toContain('Handover withdrawn · Came too late, and changed nothing');
});
