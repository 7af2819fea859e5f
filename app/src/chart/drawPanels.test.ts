import {
  at,
  birth,
  bp,
  contraction,
  descent,
  dilation,
  drug,
  fhr,
  labourWith,
  liquor,
  note,
  ofTwin,
} from '@lahira/domain/test/labours';
import { ENGLISH, INDONESIAN } from '../../test/documentDataOf';
import { widthOf, xOf } from './axis';
import { plotOf } from './chartModel';
import { drawPanels } from './drawPanels';
import { idsNear } from './idsNear';
import { ANCHOR_SHIFT, textWidth } from './shapes';

const axis = { start: at('08:00'), hours: 24, hourWidth: 60 };

const panelsOf = (entries, locale = ENGLISH) =>
  drawPanels({ ...plotOf(labourWith(...entries)), axis, gridStep: 10, locale });
const panelOf = (name, entries, locale?) =>
  panelsOf(entries, locale).find((panel) => panel.name === name);
const textsIn = ({ shapes }) =>
  shapes.filter(({ kind }) => kind === 'text').map(({ text }) => text);

it('puts a point at its exact time', () => {
  expect(panelOf('fhr', [fhr('09:10', 140)]).targets[0].x).toBeCloseTo(xOf(axis, at('09:00')) + 10);
});

it('puts a letter in the middle of its half-hour column', () => {
  expect(panelOf('liquor', [liquor('09:40', 'C')]).targets[0].x).toBe(xOf(axis, at('09:45')));
});

it('shows the most abnormal of the entries in a cell', () => {
  expect(textsIn(panelOf('liquor', [liquor('09:00', 'M'), liquor('09:20', 'C')]))).toEqual(['M']);
});

it('writes liquor in the letters of the Indonesian form', () => {
  const entries = ['I', 'C', 'M', 'B', 'A'].map((code, hour) => liquor(`1${hour}:00`, code));

  expect(textsIn(panelOf('liquor', entries, INDONESIAN))).toEqual(['U', 'J', 'M', 'D', 'K']);
});

it('draws a value off the scale at the edge', () => {
  const [lowest, offScale] = panelOf('fhr', [fhr('09:00', 80), fhr('10:00', 62)]).targets;

  expect(offScale.y).toBe(lowest.y);
});

it('writes the number beside a value off the scale', () => {
  expect(textsIn(panelOf('fhr', [fhr('09:00', 80), fhr('10:00', 62)]))).toEqual(['62']);
});

it('writes out a blood pressure that runs off the scale', () => {
  expect(textsIn(panelOf('vitals', [bp('09:00', 200, 110), bp('10:00', 120, 80)]))).toEqual([
    '200/110',
  ]);
});

it.each([
  [15, 19, true],
  [19, 20, false],
  [20, 40, true],
  [40, 41, false],
])('shades contractions of %i s and %i s alike: %s', (shorter, longer, isAlike) => {
  const drawn = (seconds) =>
    JSON.stringify(panelOf('contractions', [contraction('09:00', 3, seconds)]).shapes);

  expect(drawn(shorter) === drawn(longer)).toBe(isAlike);
});

it('writes the number over six contractions', () => {
  expect(
    textsIn(panelOf('contractions', [contraction('09:00', 5, 40), contraction('10:00', 6, 40)])),
  ).toEqual(['6']);
});

it('joins each twin by a line of its own', () => {
  const entries = [1, 2].flatMap((twin) => [
    ofTwin(twin, fhr('09:00', 120 + twin * 10)),
    ofTwin(twin, fhr('10:00', 120 + twin * 10)),
  ]);

  expect(panelOf('fhr', entries).shapes.map(({ d }) => d)).toEqual(
    expect.arrayContaining(['M68 76L128 76', 'M68 66L128 66']),
  );
});

it('marks a birth with its time', () => {
  expect(textsIn(panelOf('cervix', [birth('13:20')]))).toEqual(['Born 13:20']);
});

it("writes a birth's label clear of the action line's name", () => {
  const { shapes } = panelOf('cervix', [dilation('08:00', 4), birth('12:00')]);
  const [action, born] = ['Action', 'Born 12:00'].map((name) =>
    shapes.find(({ text }) => text === name),
  );

  expect(born.y - born.size).toBeGreaterThan(action.y);
});

it.each([
  ['right', '13:20', '13:35'],
  ['left', '07:30+1', '07:45+1'],
])("draws no twin's birth line through a label on its %s", (_, first, second) => {
  const { shapes } = panelOf('cervix', [birth(first), birth(second, { fetus: 2 })]);
  const { d } = shapes.find(({ stroke, width }) => stroke === 'primary' && width === 2);
  const strokes = [...d.matchAll(/M([\d.]+) ([\d.]+)L[\d.]+ ([\d.]+)/g)].map((found) =>
    found.slice(1).map(Number),
  );

  const isCrossed = ({ text, x, y, anchor }) => {
    const left = x - textWidth(text) * ANCHOR_SHIFT[anchor];
    return strokes.some(
      ([lineX, top, bottom]) =>
        left < lineX && lineX < left + textWidth(text) && top < y && y < bottom,
    );
  };

  expect(shapes.filter(({ kind }) => kind === 'text').map(isCrossed)).toEqual([false, false]);
});

it('never cuts a dose in half', () => {
  expect(textsIn(panelOf('drugs', [drug('09:00', 'Ampicillin', '20000 mg')]))).toEqual([
    'Ampicillin…',
  ]);
});

describe('a tap', () => {
  const entries = [dilation('09:00', 4), descent('09:00', 4), dilation('12:00', 7)];
  const panels = panelsOf(entries);
  const {
    top,
    targets: [{ x, y }],
  } = panelOf('cervix', entries);

  it('finds every mark that lies under it', () => {
    expect(idsNear(panels, { x: x + 10, y: top + y })).toEqual([
      entries[0].record.id,
      entries[1].record.id,
    ]);
  });

  it('finds nothing on bare grid', () => {
    expect(idsNear(panels, { x: x + 60, y: top + y })).toEqual([]);
  });
});

it('leaves out a reading that lies off the axis', () => {
  expect(panelOf('fhr', [fhr('07:30', 140), fhr('09:00+1', 140)]).targets).toEqual([]);
});

it('cuts the alert line at the edge, at the dilation that it has reached', () => {
  const { shapes } = panelOf('cervix', [dilation('06:00+1', 4)]);
  const [sixCm] = panelOf('cervix', [dilation('09:00', 6)]).targets;

  expect(shapes.find(({ stroke }) => stroke === 'warning').d).toContain(
    `L${xOf(axis, at('08:00+1'))} ${sixCm.y}`,
  );
});

it('shows a drug rather than a later note in the same cell', () => {
  const entries = [drug('09:00', 'Ampicillin'), note('09:10', 'Walking')];

  expect(textsIn(panelOf('drugs', entries))).toContain('Ampicillin');
});

it('counts the drugs that share a cell with the one shown', () => {
  const entries = [drug('09:00', 'RL'), drug('09:05', 'Nifedipin'), drug('09:10', 'MgSO4')];

  expect(textsIn(panelOf('drugs', entries))).toEqual(['MgSO4', '+2']);
});

describe("a line's name", () => {
  const nameIn = ({ shapes }, name) => shapes.find(({ text }) => text?.startsWith(name));

  it.each([4, 8, 9, 9.5])('stays below the top of the panel from %d cm', (cm) => {
    const { y, rotation, size } = nameIn(
      panelOf('cervix', [dilation('09:00', cm)], INDONESIAN),
      'Waspada',
    );

    expect(y + textWidth('Waspada') * Math.sin((rotation * Math.PI) / 180)).toBeGreaterThan(size);
  });

  it.each([
    ['fast', 'below', 10],
    ['slow', 'above', 6],
  ])("keeps clear of a %s labour's line, %s the alert line", (_, side, cm) => {
    const panel = panelOf('cervix', [dilation('09:00', 4), dilation('13:00', cm)]);

    expect(nameIn(panel, 'Alert').y > panel.targets[0].y ? 'below' : 'above').toBe(side);
  });

  it('ends before the end of the axis', () => {
    const { x } = nameIn(panelOf('cervix', [dilation('03:45+1', 4)]), 'Action');

    expect(x + textWidth('Action')).toBeLessThan(widthOf(axis));
  });

  it('moves along the line into the hours that are in view', () => {
    const plot = plotOf(labourWith(dilation('09:00', 4)));
    const panels = drawPanels({
      ...plot,
      axis,
      gridStep: 10,
      locale: ENGLISH,
      viewStart: at('10:00'),
    });

    const cervix = panels.find(({ name }) => name === 'cervix');
    expect(nameIn(cervix, 'Alert').x).toBeGreaterThan(xOf(axis, at('10:00')));
  });

  it('stands left of a birth at the end of the axis', () => {
    expect(nameIn(panelOf('cervix', [birth('07:50+1')]), 'Born').anchor).toBe('end');
  });
});
