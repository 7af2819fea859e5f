import { at, dilation, fhr, labourWith, pulse } from '@lahira/domain/test/labours';
import { ENGLISH } from '../../test/documentDataOf';
import { widthOf } from './axis';
import { plotOf } from './chartModel';
import { heightOf, LABEL_WIDTH } from './drawPanels';
import { drawOverview, placeAt } from './overview';
import { overviewSpan } from './span';

const entries = [dilation('08:00', 2), pulse('15:00', 80), fhr('13:50+1', 140)];
const plot = plotOf(labourWith(...entries));
const span = overviewSpan(plot, at('14:00+1'));

describe.each([
  { width: 360, height: 560 },
  { width: 640, height: 300 },
  { width: 920, height: 740 },
])('a 30-hour labour in $width × $height', (size) => {
  const overview = drawOverview(plot, span, size, ENGLISH);
  const { axis, scale, columns, columnWidth } = overview;

  it('fills the width', () => {
    expect((LABEL_WIDTH + widthOf(axis)) * scale * columns.length).toBeCloseTo(size.width);
  });

  it('fills the height', () => {
    expect(Math.max(...columns.map(heightOf)) * scale).toBeCloseTo(size.height);
  });

  it('shows every entry', () => {
    expect(columns.flat().flatMap(({ targets }) => targets)).toHaveLength(entries.length);
  });

  it('finds the time and the panel under a tap', () => {
    const { top, targets } = columns.at(-1).find(({ name }) => name === 'vitals');
    const left = (columns.length - 1) * columnWidth;
    const tap = { x: left + (LABEL_WIDTH + targets[0].x) * scale, y: (top + targets[0].y) * scale };

    expect(placeAt(overview, tap)).toEqual({ at: expect.closeTo(at('15:00'), 0), panel: 'vitals' });
  });
});
