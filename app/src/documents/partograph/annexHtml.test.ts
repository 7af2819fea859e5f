import { afterBirthChecksOf, entriesOf, injectionsOf } from '@lahira/domain';
import {
  birth,
  bp,
  caseAdmitted,
  changed,
  dilation,
  fhr,
  pulse,
  sign,
} from '@lahira/domain/test/labours';
import fc from 'fast-check';
import Mustache from 'mustache';
import { describeRecord } from '@text/describeRecord';
import { documentDataOf } from '../../../test/documentDataOf';
import { anyLabours, normalLabours } from '../../../test/variedLabours';
import { annexHtml } from './annexHtml';
import { frontSheetsOf } from './frontSheets';

function annexWith(...entries) {
  const data = documentDataOf(...entries);
  return annexHtml(frontSheetsOf(data), data).replace(/&#x2F;/g, '/');
}

const active = dilation('08:00', 4);

it('lists three severe pressures within 45 minutes', () => {
  expect(
    annexWith(active, bp('09:00', 190, 120), bp('09:20', 210, 130), bp('09:45', 185, 115)),
  ).toMatch(/190.120.*210.130.*185.115/);
});

it('lists three heart rates below the scale', () => {
  expect(annexWith(active, fhr('09:00', 76), fhr('09:05', 60), fhr('09:10', 68))).toMatch(
    /FHR 76.*FHR 60.*FHR 68/,
  );
});

it('lists normal heart rates whose dots run together', () => {
  expect(annexWith(active, fhr('09:00', 140), fhr('09:05', 142))).toMatch(/FHR 140.*FHR 142/);
});

it('does not call the readings of a woman who was never examined latent', () => {
  expect(annexWith(fhr('09:00', 140))).toMatch(/In labour.*FHR 140/s);
});

it("does not list the second twin's heart rate as after the birth", () => {
  const twins = caseAdmitted('08:00', { fetusCount: 2 });

  expect(annexWith(twins, birth('09:00'), changed(fhr('09:10', 96), { fetus: 2 }))).toMatch(
    /In labour.*96/s,
  );
});

it('lists all that happened between twins as in labour, in order', () => {
  const twins = [caseAdmitted('08:00', { fetusCount: 2 }), birth('09:00')];
  const between = [
    sign('09:08', 'cord_prolapse'),
    changed(fhr('09:10', 84), { fetus: 2 }),
    pulse('09:12', 130),
  ];

  expect(annexWith(...twins, ...between)).toMatch(/In labour.*Cord prolapse.*84.*Pulse 130/s);
});

it('lists a shoulder dystocia in the minute of the birth as in labour', () => {
  expect(annexWith(sign('09:00', 'shoulder_dystocia'), birth('09:00'))).toMatch(
    /In labour.*Shoulder dystocia/s,
  );
});

it('calls the readings before 4 cm latent once she was examined', () => {
  expect(annexWith(fhr('09:00', 140), dilation('09:10', 2))).toMatch(/Latent phase.*FHR 140/s);
});

it("gives an abnormal reading its own time where its check's row has an earlier one", () => {
  expect(annexWith(birth('09:00'), bp('09:15', 110, 70), pulse('09:22', 124))).toContain(
    '<b>09:22</b> Pulse 124',
  );
});

it("does not repeat an abnormal reading that has its check's time", () => {
  expect(annexWith(birth('09:00'), pulse('09:15', 124))).not.toContain('Pulse 124');
});

/** Readings whose mark on the chart is 5 points or more from any other of their type. */
function idsWithOwnMark(sheets, labour) {
  const typeOf = ({ ids }) => labour.observations.find(({ id }) => id === ids[0])?.type;
  const panels = sheets.flatMap((sheet) => sheet.panels).filter(({ name }) => name !== 'drugs');
  return panels.flatMap(({ targets }) => {
    const idsNear = (mark) =>
      targets
        .filter((other) => typeOf(other) === typeOf(mark))
        .filter((other) => Math.hypot(other.x - mark.x, other.y - mark.y) < 5)
        .flatMap(({ ids }) => ids);
    return targets.filter((mark) => idsNear(mark).length === 1).flatMap(({ ids }) => ids);
  });
}

function idsOnTheBack({ labour, assessment }) {
  const checked = afterBirthChecksOf(assessment).flatMap(({ readings }) => Object.values(readings));
  return [...checked, ...labour.births, ...injectionsOf(labour)].map(({ id }) => id);
}

function unprintedEntries(data) {
  const sheets = frontSheetsOf(data);
  const shown = [...idsWithOwnMark(sheets, data.labour), ...idsOnTheBack(data)];
  const annexLines = annexHtml(sheets, data).split('</p>');
  const isInAnnex = (entry) =>
    annexLines.some(
      (line) =>
        line.includes(`<b>${data.locale.format.clock(entry.at)}</b>`) &&
        line.includes(Mustache.escape(describeRecord(entry, data.locale))),
    );
  return entriesOf(data.labour).filter(
    (entry) => !shown.includes(entry.record.id) && !isInAnnex(entry),
  );
}

it('gives each entry of any labour a mark of its own, a row on the back or a place in the annex', () => {
  fc.assert(
    fc.property(fc.oneof(anyLabours, normalLabours), (entries) => {
      expect(unprintedEntries(documentDataOf(...entries))).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});
