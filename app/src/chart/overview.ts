import { clamp } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { AXIS_MARGIN, endOf, timeAt, type Axis, type Span } from './axis';
import type { Plot } from './chartModel';
import { drawPanels, heightOf, LABEL_WIDTH, stackPanels, type PlacedPanel } from './drawPanels';
import { MIN_GRID_STEP } from './grid';
import type { Point } from './shapes';

export interface Size {
  width: number;
  height: number;
}

/** A time on one panel. */
export interface ChartPlace {
  at: number;
  panel: string;
}

interface Overview {
  axis: Axis;
  scale: number;
  /** Stacks of panels, side by side. */
  columns: PlacedPanel[][];
  columnWidth: number;
}

/** Below this, texts would overlap, so the whole drawing is scaled down instead. */
const MIN_HOUR_WIDTH = 22;

const MAX_SCALE = 1.5;
const MARGINS = LABEL_WIDTH + 2 * AXIS_MARGIN;

/** The baby and the labour, then treatment and the mother. Each half has the times. */
function inHalves(panels: PlacedPanel[]): PlacedPanel[][] {
  const middle = panels.findIndex(({ name }) => name === 'oxytocin');
  const times = panels.filter(({ name }) => name === 'time');
  return [panels.slice(0, middle), stackPanels([...times, ...panels.slice(middle)])];
}

/** Every panel and every hour of the span, drawn to fit the size. */
export function drawOverview(plot: Plot, span: Span, size: Size, locale: Locale): Overview {
  const isWide = size.width > size.height;
  const columnWidth = isWide ? size.width / 2 : size.width;

  function draw(shown: Plot, hourWidth: number, gridStep: number): PlacedPanel[][] {
    const panels = drawPanels({ ...shown, axis: { ...span, hourWidth }, gridStep, locale });
    return isWide ? inHalves(panels) : [panels];
  }

  // Entries change no panel's height, and drawing them is most of the work.
  const blank = { ...plot, readings: [], infusions: [], entries: [] };
  const heightsAt = (gridStep: number) => draw(blank, MIN_HOUR_WIDTH, gridStep).map(heightOf);
  const leastHeights = heightsAt(MIN_GRID_STEP);
  const leastWidth = MARGINS + span.hours * MIN_HOUR_WIDTH;
  const scale = Math.min(
    MAX_SCALE,
    size.height / Math.max(...leastHeights),
    columnWidth / leastWidth,
  );

  // The hours take up any spare width, and the graphs any spare height.
  const hourWidth = (columnWidth / scale - MARGINS) / span.hours;
  const spareSteps = heightsAt(MIN_GRID_STEP + 1).map((oneStepTaller, column) => {
    const least = leastHeights[column] ?? 0;
    return (size.height / scale - least) / (oneStepTaller - least);
  });
  const gridStep = MIN_GRID_STEP + Math.min(...spareSteps);
  return {
    axis: { ...span, hourWidth },
    scale,
    columns: draw(plot, hourWidth, gridStep),
    columnWidth,
  };
}

/** The place under a tap. Undefined below the last panel. */
export function placeAt(
  { axis, scale, columns, columnWidth }: Overview,
  tap: Point,
): ChartPlace | undefined {
  const panels = columns[Math.floor(tap.x / columnWidth)];
  const panel = panels?.find(({ top, height }) => tap.y / scale < top + height);
  const time = timeAt(axis, (tap.x % columnWidth) / scale - LABEL_WIDTH);
  return panel ? { at: clamp(time, axis.start, endOf(axis)), panel: panel.name } : undefined;
}
