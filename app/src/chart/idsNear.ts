import { clamp } from '@lahira/domain';
import type { PlacedPanel } from './drawPanels';
import type { Point } from './shapes';

/** Half a touch target. */
const REACH = 24;

/** Marks that lie this close together cannot be told apart by a finger. */
const OVERLAP = 5;

/** The entries under a tap: those of the nearest mark, and of any that overlap it. */
export function idsNear(panels: PlacedPanel[], tap: Point): string[] {
  const marks = panels.flatMap(({ top, targets }) =>
    targets.map(({ x, y, bottom = y, ids }) => ({
      ids,
      distance: Math.hypot(tap.x - x, tap.y - clamp(tap.y, top + y, top + bottom)),
    })),
  );
  const maxDistance = Math.min(REACH, ...marks.map(({ distance }) => distance + OVERLAP));
  return [
    ...new Set(marks.filter(({ distance }) => distance <= maxDistance).flatMap(({ ids }) => ids)),
  ];
}
