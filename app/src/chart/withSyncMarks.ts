import type { SyncState } from '@db/localLabour';
import type { PlacedPanel } from './drawPanels';
import { circle } from './marks';
import { label, path, type Point, type Shape } from './shapes';

export function unsentMarks(points: Point[]): Shape[] {
  const rings = points.map((point) => circle(point, 8));
  return path(rings, { stroke: 'textSecondary', width: 1, isDashed: true });
}

export function undecidedMarks(points: Point[]): Shape[] {
  const rings = points.map((point) => circle(point, 9));
  return [
    ...path(rings, { stroke: 'info', width: 2 }),
    ...points.map(({ x, y }) => label('?', { x: x + 15, y }, { color: 'info', size: 14 })),
  ];
}

/** Rings an unsent entry with dashes, and a conflicting or denied one with a line and a "?". */
export function withSyncMarks(panel: PlacedPanel, states: Map<string, SyncState>): PlacedPanel {
  const marked = (...wanted: (SyncState | undefined)[]) =>
    panel.targets.filter(({ ids }) => ids.some((id) => wanted.includes(states.get(id))));
  const marks = [
    ...unsentMarks(marked('pending')),
    ...undecidedMarks(marked('conflict', 'denied')),
  ];
  return { ...panel, shapes: [...panel.shapes, ...marks] };
}
