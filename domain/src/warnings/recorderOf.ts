import type { Labour } from '../labour/labour';
import type { Birth } from '../records/birth';
import { lastWriterOf } from '../records/buildRecord';
import { risksOf } from '../records/case';
import { editThatMade } from '../records/earlierAnswers';
import type { EntryMetadata } from '../records/metadata';
import type { Finding } from './warning';

function whoAnswered<Form extends EntryMetadata>(
  form: Form | undefined,
  holds: (form: Form) => boolean,
): string | undefined {
  if (!form) {
    return undefined;
  }
  return editThatMade(form, holds)?.by ?? form.recordedBy;
}

/** An early baby takes both a gestation and a birth, so the later of the two saves found her. */
function whoFoundEarlyBaby(weeks: number, birth: Birth, labour: Labour): string | undefined {
  const edit = editThatMade(labour.case, ({ gestationWeeks }) => gestationWeeks === weeks);
  if (edit && Date.parse(edit.until) > Date.parse(birth.createdAt)) {
    return edit.by;
  }
  return birth.recordedBy;
}

/**
 * The member who recorded a finding. Several can write to one form, so there it is whoever gave
 * that answer. What the clock found has none.
 */
export function recorderOf(finding: Finding, labour: Labour): string | undefined {
  const birth = labour.births.find(({ id }) => id === finding.id);
  switch (finding.type) {
    case 'waiting':
      return undefined;
    case 'risk': {
      const edit = editThatMade(labour.case, (answers) =>
        risksOf(answers).some((risk) => risk === finding.code),
      );
      return edit?.by ?? labour.case.createdBy;
    }
    case 'apgar': {
      const field = finding.minute === 1 ? 'apgar1' : 'apgar5';
      return whoAnswered(birth, (answers) => answers[field] === finding.score);
    }
    case 'baby_weight':
      return whoAnswered(birth, ({ weightGrams }) => weightGrams === finding.grams);
    case 'gestation':
      return birth && whoFoundEarlyBaby(finding.weeks, birth, labour);
    case 'tear':
      return whoAnswered(
        labour.deliveryNotes,
        ({ tearDegree }) => Number(tearDegree) === finding.degree,
      );
    case 'incomplete_placenta':
      return whoAnswered(
        labour.deliveryNotes,
        ({ placentaComplete }) => placentaComplete === false,
      );
    default: {
      const record = labour.observations.find(({ id }) => id === finding.id);
      return record && lastWriterOf({ entity: 'observation', record });
    }
  }
}
