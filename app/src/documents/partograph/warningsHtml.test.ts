import {
  acknowledgement,
  at,
  babyBreathing,
  babyCheck,
  babyTemp,
  birth,
  bloodLoss,
  breathing,
  changed,
  dilation,
  fhr,
  labourWith,
  note,
  reflex,
  sign,
} from '@lahira/domain/test/labours';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf, INDONESIAN } from '../../../test/documentDataOf';
import { partographHtml } from './partographHtml';
import { warningsHtml } from './warningsHtml';

it('prints a warning with who acknowledged it and her actions', () => {
  const bleeding = [birth('09:50'), bloodLoss('10:00', 600)];
  const seen = acknowledgement('10:02', 'haemorrhage', labourWith(...bleeding));
  const action = changed(note('10:02', 'Help called'), { action: 'help_called' });

  expect(partographHtml(documentDataOf(...bleeding, seen, action), PAPER_SIZES.A4)).toMatch(
    /Haemorrhage: 600 mL in all.*Acknowledged by Sari at 10:02: Help called/s,
  );
});

it('prints a value from after the opening with its own time', () => {
  const bleeding = [birth('09:50'), bloodLoss('10:00', 600)];
  const seen = acknowledgement('10:02', 'haemorrhage', labourWith(...bleeding));
  const worse = documentDataOf(...bleeding, seen, bloodLoss('10:30', 300));

  expect(partographHtml(worse, PAPER_SIZES.A4)).toContain(
    'Haemorrhage: 600 mL in all; 900 mL in all · 10:30',
  );
});

describe('a heart rate that was acknowledged', () => {
  const slow = fhr('09:00', 105);
  const seen = acknowledgement('09:02', 'fhr_abnormal', labourWith(slow));
  const printedWith = (...later) =>
    partographHtml(documentDataOf(slow, seen, ...later), PAPER_SIZES.A4);

  it.each([
    ['is still open', [fhr('09:15', 90)]],
    ['has resolved since', [fhr('09:15', 90), fhr('09:30', 140)]],
  ])('says that nobody acknowledged a later finding that %s', (_, later) => {
    expect(printedWith(...later)).toContain(
      'Acknowledged by Sari at 09:02; It opened again, and was not acknowledged again',
    );
  });

  it('is not said to have opened again if it only resolved', () => {
    expect(printedWith(fhr('09:30', 140))).not.toContain('opened again');
  });
});

it('dates a warning no earlier than her admission', () => {
  const bornAtHome = birth('05:00');
  const seen = acknowledgement('08:02', 'placenta_retained', labourWith(bornAtHome));

  expect(warningsHtml(documentDataOf(bornAtHome, seen))).toMatch(/2027, 08:00.*since 05:00/s);
});

it('does not head the acknowledged warnings as if they were all of them', () => {
  const bleeding = [birth('09:50'), bloodLoss('10:00', 600)];
  const seen = acknowledgement('10:02', 'haemorrhage', labourWith(...bleeding));

  expect(partographHtml(documentDataOf(...bleeding, seen), PAPER_SIZES.A4)).toContain(
    'Acknowledged warnings',
  );
});

it.each([
  [/Breathing 31.*\(!\)/, breathing('09:00', 31)],
  [/Reflex Absent/, reflex('09:00', 'absent')],
  [/Danger sign Fit \(!\)/, sign('09:00', 'fit')],
  [/Floppy \(!\)/, babyCheck('10:00', 'floppy')],
  [/71.{1,6}min \(!\)/, babyBreathing('10:00', 71)],
  [/35\.2 °C \(!\)/, babyTemp('10:00', 35.2)],
])('prints %s', (text, entry) => {
  expect(
    partographHtml(documentDataOf(dilation('08:00', 8), birth('09:50'), entry), PAPER_SIZES.A4),
  ).toMatch(text);
});

it('dates an acknowledgement from after midnight, also when it is printed that day', () => {
  const bleeding = [birth('22:35'), bloodLoss('23:15', 600)];
  const seen = acknowledgement('03:15+1', 'haemorrhage', labourWith(...bleeding));
  const nextMorning = { ...documentDataOf(...bleeding, seen), now: at('08:00+1') };

  expect(partographHtml(nextMorning, PAPER_SIZES.A4)).toMatch(
    /Acknowledged by Sari at 08\S+2027, 03:15/,
  );
});

it('says in Indonesian that she answered a warning, and not that she acted on it', () => {
  const slow = fhr('09:00', 90);
  const data = documentDataOf(slow, acknowledgement('09:05', 'fhr_abnormal', labourWith(slow)));

  expect(warningsHtml({ ...data, locale: INDONESIAN })).toContain('Ditanggapi oleh Sari');
});
