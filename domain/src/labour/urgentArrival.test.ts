import {
  assessed,
  at,
  birth,
  changed,
  injection,
  labourWith,
  openRuleCodes,
  placenta,
  urgentArrival,
} from '../../test/labours';

const ARRIVED = urgentArrival('08:00');

it('raises nothing for an arrival with nothing known', () => {
  expect(assessed(labourWith(ARRIVED), '08:05').warnings).toEqual([]);
});

it('raises nothing for a birth, injection and placenta before arrival', () => {
  const labour = labourWith(ARRIVED, birth('06:30'), injection('06:31'), placenta('06:40'));

  expect(assessed(labour, '08:05').warnings).toEqual([]);
});

it('raises nothing for a placenta that came before arrival at an unknown time', () => {
  const untimed = changed(placenta('08:02'), {
    placentaAt: undefined,
    placentaBeforeArrival: true,
  });

  expect(assessed(labourWith(ARRIVED, birth('06:30'), untimed), '08:05').warnings).toEqual([]);
});

it('warns of a placenta that is still in when she arrives', () => {
  expect(openRuleCodes(labourWith(ARRIVED, birth('06:30')), '08:00')).toEqual([
    'placenta_retained',
  ]);
});

it.each([
  ['06:30', '06:40'],
  ['01:00', '01:10'],
])(
  'makes her first check due on arrival after a birth at %s, and no earlier',
  (born, placentaOut) => {
    const [first] = assessed(labourWith(ARRIVED, birth(born), placenta(placentaOut)), '08:00').due;

    expect(first.at).toBe(at('08:00'));
  },
);

it('counts a rupture at an unknown time from her admission', () => {
  const labour = labourWith(urgentArrival('08:00', { membranes: 'ruptured' }));

  expect(assessed(labour).milestones.rupturedAt).toBe(at('08:00'));
});
