import { isInfusion, readingValueOf, type Entry } from '@lahira/domain';
import { describeNote } from '@text/describeNote';
import { describeValue } from '@text/describeReading';
import { describeRecord, markedForBaby } from '@text/describeRecord';
import { shorten } from '@utils/shorten';
import { cellsOf } from '../cells';
import type { ChartModel } from '../chartModel';
import { grid, marginLabel } from '../grid';
import { label, type Panel } from '../shapes';

const TOP = 2;
const BOTTOM = 80;
const MAX_LETTERS = 13;
/** Leaves room for the count of a cell's other entries. */
const MAX_LETTERS_WHEN_SHARED = 10;

/** A note, a drug or a danger sign. The chart has room for only the start of its text. */
export function isFreeText({ entity, record }: Entry): boolean {
  if (entity === 'observation') {
    return record.type === 'sign';
  }
  return entity === 'note' || (entity === 'medication' && !isInfusion(record));
}

/** In a shared cell a danger sign is shown before a drug, and a drug before a note. */
function contentOf(
  entry: Entry,
  { newbornDrugIds, locale }: ChartModel,
): { text: string; priority: number } {
  switch (entry.entity) {
    case 'observation':
      return {
        text: describeValue(readingValueOf(entry.record.type, entry.record), locale),
        priority: 2,
      };
    case 'note':
      return { text: describeNote(entry.record, locale.words), priority: 0 };
    default: {
      const isForBaby = newbornDrugIds.has(entry.record.id);
      const text = markedForBaby(describeRecord(entry, locale), isForBaby, locale.words);
      return { text, priority: 1 };
    }
  }
}

export function drugsPanel(model: ChartModel): Panel {
  const { axis, entries, locale } = model;
  const given = entries.filter(isFreeText).map((entry) => ({
    id: entry.record.id,
    at: entry.at,
    ...contentOf(entry, model),
  }));
  const cells = cellsOf(axis, given);

  return {
    name: 'drugs',
    height: BOTTOM + 2,
    labels: [
      marginLabel(locale.words.chart.drugs, BOTTOM / 2 - 6),
      marginLabel(locale.words.chart.notes, BOTTOM / 2 + 6),
    ],
    shapes: [
      ...grid(axis, TOP, 1, BOTTOM - TOP),
      ...cells.map(({ x, width, shown, ids }) =>
        label(
          shorten(shown.text, ids.length > 1 ? MAX_LETTERS_WHEN_SHARED : MAX_LETTERS),
          { x: x + width / 2 + 3, y: BOTTOM - 6 },
          { anchor: 'start', rotation: -90, size: 9 },
        ),
      ),
      ...cells
        .filter(({ ids }) => ids.length > 1)
        .map(({ x, width, ids }) =>
          label(`+${ids.length - 1}`, { x: x + width / 2, y: TOP + 6 }, { color: 'primary' }),
        ),
    ],
    targets: cells.map(({ x, width, ids }) => ({
      x: x + width / 2,
      y: TOP + 8,
      bottom: BOTTOM,
      ids,
    })),
  };
}
