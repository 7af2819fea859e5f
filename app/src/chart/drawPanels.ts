import type { ChartModel } from './chartModel';
import { clipToAxis } from './clip';
import { cervixPanel } from './panels/cervix';
import { contractionsPanel } from './panels/contractions';
import { drugsPanel } from './panels/drugs';
import { heartRatePanel } from './panels/heartRate';
import { liquorPanel, oxytocinPanel, temperaturePanel, urinePanel } from './panels/textPanels';
import { timePanel } from './panels/time';
import { vitalsPanel } from './panels/vitals';
import type { Panel } from './shapes';

/** How far left of the panels their labels reach. */
export const LABEL_WIDTH = 68;

const PANELS = [
  heartRatePanel,
  liquorPanel,
  cervixPanel,
  timePanel,
  contractionsPanel,
  oxytocinPanel,
  drugsPanel,
  vitalsPanel,
  temperaturePanel,
  urinePanel,
];

export type PlacedPanel = Panel & { top: number };

/** Places panels one below another. */
export function stackPanels(panels: Panel[]): PlacedPanel[] {
  return panels.map((panel, index) => ({ ...panel, top: heightOf(panels.slice(0, index)) }));
}

export function heightOf(panels: Panel[]): number {
  return panels.reduce((sum, { height }) => sum + height, 0);
}

/** The partograph as plain shapes, from the top down. Screen and paper both draw these. */
export function drawPanels(model: ChartModel): PlacedPanel[] {
  const clipped = clipToAxis(model);
  return stackPanels(PANELS.map((draw) => draw(clipped)));
}
