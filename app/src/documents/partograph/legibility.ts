import type { Entry } from '@lahira/domain';
import type { PlacedPanel } from '@chart/drawPanels';
import { ANCHOR_SHIFT, textWidth, type Shape, type Target, type TextShape } from '@chart/shapes';

/** How far a mark reaches from its centre, and how far from it its label may begin. */
const MARK_RADIUS = 3;
const LABEL_REACH = 8;

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function boxOfText({ text, size, anchor, x, y }: TextShape): Box {
  const width = textWidth(text, size);
  const left = x - width * ANCHOR_SHIFT[anchor];
  return { left, right: left + width, top: y - size * 0.75, bottom: y };
}

function boxAround({ x, y, bottom = y }: Target, reach: number): Box {
  return { left: x - reach, right: x + reach, top: y - reach, bottom: bottom + reach };
}

function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/**
 * The panel without the labels that would print over another label or a mark. Its targets are then
 * only those that have lost no label.
 */
export function withoutSmudges(panel: PlacedPanel): PlacedPanel {
  if (panel.targets.length === 0) {
    return panel;
  }
  const labels = panel.shapes
    .filter((shape) => shape.kind === 'text')
    .filter(({ rotation }) => !rotation);
  const hitsLabel = (label: TextShape) =>
    labels.some((other) => other !== label && overlap(boxOfText(label), boxOfText(other)));
  // A centred label is the content of a cell, and so is itself the mark.
  const hitsMark = (label: TextShape) =>
    label.anchor !== 'middle' &&
    panel.targets.some((target) => overlap(boxOfText(label), boxAround(target, MARK_RADIUS)));

  const smudged = labels.filter((label) => hitsLabel(label) || hitsMark(label));
  const dropped = new Set<Shape>(smudged);
  const unlabelled = panel.targets
    .filter((target) =>
      smudged.some((label) => overlap(boxOfText(label), boxAround(target, LABEL_REACH))),
    )
    .flatMap(({ ids }) => ids);
  return {
    ...panel,
    shapes: panel.shapes.filter((shape) => !dropped.has(shape)),
    targets: panel.targets.filter(({ ids }) => !ids.some((id) => unlabelled.includes(id))),
  };
}

function legibleIdsOn(panel: PlacedPanel, entries: Entry[]): string[] {
  const kinds = new Map(
    entries.map(({ entity, record }) => [
      record.id,
      entity === 'observation' ? record.type : entity,
    ]),
  );
  const marks = panel.targets.flatMap((target) =>
    target.ids.map((id) => ({ id, kind: kinds.get(id), box: boxAround(target, MARK_RADIUS) })),
  );
  // Marks of two kinds, such as a pulse on a pressure's arrow, can be told apart, but not in a crowd.
  const crowd = marks.filter((mark) =>
    marks.some(
      (other) => other !== mark && other.kind === mark.kind && overlap(mark.box, other.box),
    ),
  );
  const hidden = new Set(
    marks.filter((mark) => crowd.some(({ box }) => overlap(mark.box, box))).map(({ id }) => id),
  );
  return marks.map(({ id }) => id).filter((id) => !hidden.has(id));
}

/** The entries that have a mark or a cell to themselves. */
export function legibleIds(sheets: { panels: PlacedPanel[] }[], entries: Entry[]): Set<string> {
  const panels = sheets.flatMap((sheet) => sheet.panels);
  return new Set(panels.flatMap((panel) => legibleIdsOn(panel, entries)));
}
