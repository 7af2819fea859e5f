import {
  assessed,
  at,
  caseAdmitted,
  changed,
  fhr,
  labourWith,
  oxytocin,
  warningStatus,
} from '../../test/labours';
import published from '../../test/publishedLabours.json';
import { HOUR } from '../time';

// Each labour names its source. Values that a source only draws are model-labelled, and a band of
// contraction length stands as 15, 30 or 45 s.
function until(clock, { admittedAt, entries }) {
  const records = entries
    .filter((entry) => entry.at <= clock)
    .map(({ at: taken, ...values }) =>
      changed(values.type === 'oxytocin' ? oxytocin(taken) : fhr(taken), values),
    );
  return labourWith(caseAdmitted(admittedAt), ...records);
}

const progressOf = (labour) => assessed(until('23:00', labour)).progress;
const lagsInHours = (labour) => progressOf(labour).examinations.map(({ lag }) => lag / HOUR);

it('finds 3 cm latent in the Indonesian exercise, with nothing to warn of', () => {
  expect(assessed(until('13:00', published.indonesianExercise), '13:00')).toMatchObject({
    stage: 'latent',
    progress: undefined,
    warnings: [],
  });
});

it.each([
  ['whoNormal', '09:00', 5],
  ['whoOxytocin', '10:00', 4],
  ['whoDescent', '17:00', 5],
  ['whoExercise', '18:00', 5],
])('starts the active phase of %s at %s', (name, clock, cm) => {
  expect(progressOf(published[name]).start).toEqual({ at: at(clock), cm });
});

it('keeps the normal labour left of the alert line', () => {
  expect(lagsInHours(published.whoNormal)).toEqual([0, -1]);
});

it('ends the first stage of the descent example after seven hours in the unit', () => {
  const { admittedAt, fullyDilatedAt } = assessed(until('20:00', published.whoDescent)).milestones;

  expect(fullyDilatedAt - admittedAt).toBe(7 * HOUR);
});

it('puts the oxytocin labour right of the alert line, on the action line, then between them', () => {
  expect(lagsInHours(published.whoOxytocin)).toEqual([0, 2, 4, 3]);
});

it('finds the weak contractions for which oxytocin was begun', () => {
  expect(warningStatus('contractions_weak', until('14:00', published.whoOxytocin))).toBe('open');
});

it('expects 10 cm by 23:00 in the exercise', () => {
  expect(progressOf(published.whoExercise).lines.alert.to).toEqual({ at: at('23:00'), cm: 10 });
});

it('warns of 7 cm at 22:00 in the exercise', () => {
  expect(warningStatus('alert_line', until('22:00', published.whoExercise))).toBe('open');
});

it('finds the latent phase prolonged at 15:00', () => {
  expect(
    warningStatus('latent_prolonged', until('15:00', published.whoProlongedLatent), '15:00'),
  ).toBe('open');
});
