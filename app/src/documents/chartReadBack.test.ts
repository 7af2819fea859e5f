import { assessLabour, DAY, HOUR, MINUTE, toIso } from '@lahira/domain';
import { at, caseAdmitted, changed, dilation, fhr, pulse } from '@lahira/domain/test/labours';
import fc from 'fast-check';
import { plotOf } from '@chart/chartModel';
import { drawPanels } from '@chart/drawPanels';
import { screenSpan } from '@chart/span';
import { documentDataOf } from '../../test/documentDataOf';
import { readChart } from '../../test/readChart';
import { frontSheetsOf } from './partograph/frontSheets';
import { referralChart } from './referral/referralChart';

const SHEETS = {
  screen({ labour, locale, now }) {
    const plot = plotOf(labour);
    const axis = { ...screenSpan(plot, now), hourWidth: 44 };
    return [{ axis, panels: drawPanels({ ...plot, axis, gridStep: 8, locale }) }];
  },
  referral: ({ labour, locale, now }) => referralChart(labour, locale, now),
  form: frontSheetsOf,
};

const rounds = (maxCm) =>
  fc.record({
    minutesLater: fc.integer({ min: 1, max: 360 }),
    cm: fc.integer({ min: 4, max: maxCm }),
    bpm: fc.integer({ min: 80, max: 180 }),
  });

const labours = fc.record({
  admittedDaysBack: fc.constantFrom(0, 0, 0, 3, 7, 30),
  latentHours: fc.integer({ min: 0, max: 20 }),
  first: rounds(9),
  later: fc.array(rounds(10), { maxLength: 5 }),
});

/** Admitted at 06:00, 4 cm at 13:30 and 8 cm at 17:00. */
const LATE_ACTIVE_PHASE = {
  admittedDaysBack: 0,
  latentHours: 7,
  first: { minutesLater: 30, cm: 4, bpm: 140 },
  later: [{ minutesLater: 210, cm: 8, bpm: 140 }],
};

function documentOf({ admittedDaysBack, latentHours, first, later }) {
  const entries = [
    caseAdmitted('06:00', { admittedAt: toIso(at('06:00') - admittedDaysBack * DAY) }),
  ];
  let now = at('06:00') + latentHours * HOUR;
  for (const { minutesLater, cm, bpm } of [first, ...later]) {
    now += minutesLater * MINUTE;
    const takenAt = toIso(now);
    const round = [dilation('06:00', cm), fhr('06:00', bpm), pulse('06:00', bpm)];
    entries.push(...round.map((reading) => changed(reading, { takenAt })));
  }
  const data = documentDataOf(...entries);
  return { ...data, now, assessment: assessLabour(data.labour, now) };
}

describe.each(Object.keys(SHEETS))('the chart on the %s', (kind) => {
  const forAnyLabour = (check) =>
    fc.assert(
      fc.property(labours, (labour) => {
        const data = documentOf(labour);
        const sheets = SHEETS[kind](data).map(readChart);
        check({
          ...data,
          lines: sheets.find((sheet) => sheet.lines.alert_line).lines,
          points: sheets.flatMap(({ points }) => points),
        });
      }),
      { seed: 1, numRuns: 60, examples: [[LATE_ACTIVE_PHASE]] },
    );

  it('shows every reading once, at its true time and value', () => {
    const byId = (a, b) => a.id.localeCompare(b.id);

    forAnyLabour(({ labour, points }) => {
      const recorded = labour.observations.map(({ id, takenAt, valueNum }) => ({
        id,
        at: Date.parse(takenAt),
        value: valueNum,
      }));
      expect(points.sort(byId)).toEqual(recorded.sort(byId));
    });
  });

  it('draws both lines at 1 cm an hour', () => {
    forAnyLabour(({ lines }) => {
      for (const { from, to } of Object.values(lines)) {
        expect(to.at - from.at).toBe((to.cm - from.cm) * HOUR);
      }
    });
  });

  it.each(['alert_line', 'action_line'])('puts right of the %s just what it warns of', (rule) => {
    forAnyLabour(({ assessment: { progress, warnings }, lines, points }) => {
      const { from } = lines[rule];
      const warnedIds = warnings
        .filter(({ ruleCode }) => ruleCode === rule)
        .flatMap(({ findings }) => findings.map(({ id }) => id));

      for (const examination of progress.examinations) {
        const point = points.find(({ id }) => id === examination.id);
        const lineAt = from.at + Math.max(0, point.value - from.cm) * HOUR;
        expect(point.at > lineAt).toBe(warnedIds.includes(point.id));
      }
    });
  });
});
