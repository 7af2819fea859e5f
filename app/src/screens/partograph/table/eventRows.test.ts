import {
  at,
  birth,
  caseAdmitted,
  changed,
  closing,
  iso,
  labourWith,
} from '@lahira/domain/test/labours';
import { ENGLISH } from '../../../../test/documentDataOf';
import { withMilestones } from './eventRows';

const TWINS = caseAdmitted('08:00', { fetusCount: 2 });
const time = iso('09:40');

it.each([
  [
    'Baby 2 referred · Cold',
    [TWINS, birth('09:00', { fetus: 2, referredAt: time, referralCause: 'Cold' })],
  ],
  ['Baby died · Asphyxia', [birth('09:00', { diedAt: time, deathCause: 'Asphyxia' })]],
  ['Mother died', [changed(closing('12:00'), { motherCondition: 'died', diedAt: time })]],
])('has a row for "%s" at its time', (text, entries) => {
  const rows = withMilestones([], labourWith(...entries), ENGLISH.words);

  expect(rows.at(-1)).toMatchObject({ at: at('09:40'), text });
});
