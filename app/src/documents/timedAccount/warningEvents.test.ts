import {
  assessed,
  at,
  birth,
  caseAdmitted,
  edited,
  iso,
  placenta,
  sign,
} from '@lahira/domain/test/labours';
import { documentDataOf } from '../../../test/documentDataOf';
import { warningEvents } from './warningEvents';

const eventsWith = (...entries) => warningEvents(documentDataOf(...entries));

it('names a twin once in a warning', () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });

  expect(eventsWith(twins, birth('09:00', { apgar1: 2, apgar5: 5 }))).toContainEqual({
    at: at('09:00'),
    text: 'URGENT WARNING: Low Apgar score · Apgar 2 at 1 min · Apgar 5 at 5 min · Baby 1',
  });
});

it('says which sign the birth ended, since her fit did not end with it', () => {
  expect(
    eventsWith(sign('09:00', 'fit'), sign('09:10', 'cord_prolapse'), birth('09:30')),
  ).toContainEqual({
    at: at('09:30'),
    text: 'Resolved: Danger sign · Cord prolapse',
  });
});

it('claims no warning from before she was admitted', () => {
  const longRuptured = caseAdmitted('08:00+1', { membranes: 'ruptured', ruptureAt: iso('02:00') });
  const data = documentDataOf(longRuptured);
  const nextDay = { ...data, assessment: assessed(data.labour, '09:00+1'), now: at('09:00+1') };

  expect(warningEvents(nextDay)).toEqual([
    {
      at: at('08:00+1'),
      text: 'URGENT WARNING: Prolonged rupture of membranes · since 07/01/2027, 02:00',
    },
  ]);
});

it('does not say that she was admitted with a risk that was added later', () => {
  const bleeding = edited('09:30', caseAdmitted('08:00'), { riskFactors: ['bleeding'] });

  expect(eventsWith(bleeding)).toEqual([
    { at: at('09:30'), text: 'URGENT WARNING: Risk factor · Bleeding' },
  ]);
});

it('does not say that the birth resolved her anaemia', () => {
  const anaemic = caseAdmitted('08:00', { riskFactors: ['severe_anaemia'] });

  expect(eventsWith(anaemic, birth('09:45'), placenta('09:55'))).toEqual([
    { at: at('08:00'), text: 'WARNING: Risk factor · Severe anaemia' },
  ]);
});

it('claims no warning of a tear from before the delivery notes were begun', () => {
  const events = eventsWith(birth('09:00'), placenta('09:20', { tearDegree: '3' }));

  expect(events.map((event) => event.at)).toEqual([at('09:20')]);
});

it('dates the warning of a tear by the edit that added it', () => {
  const notes = edited('10:05', placenta('09:20'), { tearDegree: '3' });

  expect(eventsWith(birth('09:00'), notes).map((event) => event.at)).toEqual([at('10:05')]);
});
