import { isInfusion, MOTHER, readingValueOf, type Entry } from '@lahira/domain';
import { describeMedication } from '@text/describeDrug';
import { describeNote } from '@text/describeNote';
import { describeValue } from '@text/describeReading';
import { markedForBaby } from '@text/describeRecord';
import { nameOfRecipient } from '@text/nameOfRecipient';
import { joinParts } from '@utils/joinParts';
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

type FreeText = Exclude<Entry, { entity: 'birth' }>;

/** A note, a drug or a danger sign. The chart has room for only the start of its text. */
export function isFreeText(entry: Entry): entry is FreeText {
  const { entity, record } = entry;
  if (entity === 'observation') {
    return record.type === 'sign';
  }
  return entity === 'note' || (entity === 'medication' && !isInfusion(record));
}

/** The chart is the mother's, so only a baby's entry says whose it is. */
function marked(
  text: string,
  { id, patient }: { id: string; patient?: number },
  { newbornDrugIds, hasTwins, locale: { words } }: ChartModel,
): string {
  if (patient === undefined || patient === MOTHER) {
    return markedForBaby(text, newbornDrugIds.has(id), words);
  }
  return joinParts([nameOfRecipient(patient, hasTwins, words), text]);
}

/** In a shared cell a danger sign is shown before a drug, and a drug before a note. */
function contentOf(
  { entity, record }: FreeText,
  model: ChartModel,
): { text: string; priority: number } {
  const { locale } = model;
  switch (entity) {
    case 'observation':
      return { text: describeValue(readingValueOf(record.type, record), locale), priority: 2 };
    case 'medication':
      return { text: marked(describeMedication(record, locale), record, model), priority: 1 };
    case 'note':
      return { text: marked(describeNote(record, locale.words), record, model), priority: 0 };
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
