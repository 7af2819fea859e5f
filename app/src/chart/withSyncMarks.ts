import type { SyncState } from '@db/localLabour';
import type { PlacedPanel } from './drawPanels';
import { circle } from './marks';
import { label, path } from './shapes';

/** Rings an unsent entry with dashes, and a conflicting or denied one with a line and a "?". */
export function withSyncMarks(panel: PlacedPanel, states: Map<string, SyncState>): PlacedPanel {
  const marked = (...wanted: (SyncState | undefined)[]) =>
    panel.targets.filter(({ ids }) => ids.some((id) => wanted.includes(states.get(id))));
  const undecided = marked('conflict', 'denied');
  const marks = [
    ...path(
      marked('pending').map((target) => circle(target, 8)),
      { stroke: 'textSecondary', width: 1, isDashed: true },
    ),
    ...path(
      undecided.map((target) => circle(target, 9)),
      { stroke: 'info', width: 2 },
    ),
    ...undecided.map(({ x, y }) => label('?', { x: x + 15, y }, { color: 'info', size: 14 })),
  ];
  return { ...panel, shapes: [...panel.shapes, ...marks] };
}
