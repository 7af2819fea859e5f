import { z } from 'zod';
import { minuteOf } from '../time';
import { applyChanges, changedFields, pickFields } from './changes';
import { instantSchema } from './fields';

/** The answers of a form that can open a warning, and that she may give long after its first save. */
const DATED_ANSWERS = [
  'riskFactors',
  'fetusCount',
  'gestationWeeks',
  'para',
  'membranes',
  'ruptureAt',
  'apgar1',
  'apgar5',
  'weightGrams',
  'placentaComplete',
  'tearDegree',
];

const editSchema = z.object({
  until: instantSchema,
  /** The member who made the edit. */
  by: z.string().optional(),
  answers: z.record(z.string(), z.unknown()),
});

/** What each edit replaced, in the order of the edits. Null stands for no answer. */
export const earlierAnswersSchema = z.array(editSchema);

type Edit = z.output<typeof editSchema>;

interface Form {
  id: string;
  earlierAnswers?: Edit[];
}

/** The edited record, with a note of the answers that the edit replaced. */
export function keepEarlierAnswers<Edited extends Form>(
  before: Form,
  edited: Edited,
  editedAt: string,
  editorId: string,
): Edited {
  const answers = changedFields(edited, pickFields(before, DATED_ANSWERS));
  if (Object.keys(answers).length === 0) {
    return edited;
  }
  const { earlierAnswers = [] } = before;
  const edit = { until: editedAt, by: editorId, answers };
  return { ...edited, earlierAnswers: [...earlierAnswers, edit] };
}

/** The minutes at which an answer was given or changed after the first save, the earliest first. */
export function answerTimesOf({ earlierAnswers = [] }: Form): number[] {
  return earlierAnswers.map(({ until }) => minuteOf(until)).sort((a, b) => a - b);
}

/** The record with the answers that it had at the end of that minute. */
export function asAnsweredBy<Answered extends Form>(record: Answered, time: number): Answered {
  const { earlierAnswers = [] } = record;
  return earlierAnswers
    .filter(({ until }) => minuteOf(until) > time)
    .reduceRight((later, { answers }) => applyChanges(later, answers), record);
}

/** The last edit before which this did not hold. Undefined if it has since the first save. */
export function editThatMade<Answered extends Form>(
  record: Answered,
  holds: (record: Answered) => boolean,
): Edit | undefined {
  const { earlierAnswers = [] } = record;
  let before = record;
  for (const edit of [...earlierAnswers].reverse()) {
    before = applyChanges(before, edit.answers);
    if (!holds(before)) {
      return edit;
    }
  }
  return undefined;
}

/** The minute of that edit. */
export function answeredSince<Answered extends Form>(
  record: Answered,
  holds: (record: Answered) => boolean,
): number | undefined {
  const edit = editThatMade(record, holds);
  return edit && minuteOf(edit.until);
}
