import {
  assessed,
  babyCheck,
  birth,
  caseAdmitted,
  labourWith,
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
