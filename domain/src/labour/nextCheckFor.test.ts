import {
  assessed,
  babyCheck,
  birth,
  caseAdmitted,
  fhr,
  iso,
  labourWith,
  liquor,
  ofTwin,
  warningOf,
} from '../../test/labours';
import { nextCheckFor } from './nextCheckFor';

it("follows a sick twin's warning with that twin's own check", () => {
  const labour = labourWith(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:00'),
    birth('09:10', { fetus: 2 }),
    ofTwin(2, babyCheck('09:10', 'blue')),
  );

  const next = nextCheckFor(
    warningOf('baby_danger', labour, '09:15'),
    assessed(labour, '09:15').due,
  );

  expect(next).toMatchObject({ type: 'baby_check', fetus: 2 });
});

it.each([
  ['baby_danger', [birth('09:00', { diedAt: iso('09:10') }), babyCheck('09:05', 'blue')]],
  ['apgar_low', [birth('09:00', { apgar5: 3, diedAt: iso('09:10') })]],
  ['fhr_abnormal', [fhr('08:30', 90), birth('09:00')]],
  ['liquor_abnormal', [liquor('08:30', 'M'), birth('09:00')]],
])("names none of the mother's checks for %s when its own is not due", (ruleCode, entries) => {
  const labour = labourWith(...entries);

  const next = nextCheckFor(warningOf(ruleCode, labour, '09:15'), assessed(labour, '09:15').due);

  expect(next).toBeUndefined();
});

it('names no check of a twin who has recovered once the other has left unwell', () => {
  const labour = labourWith(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:00'),
    birth('09:05', { fetus: 2, referredAt: iso('09:12') }),
    ofTwin(2, babyCheck('09:06', 'blue')),
    babyCheck('09:07', 'blue'),
    babyCheck('09:10', 'well'),
  );

  const next = nextCheckFor(
    warningOf('baby_danger', labour, '09:15'),
    assessed(labour, '09:15').due,
  );

  expect(next).toBeUndefined();
});
