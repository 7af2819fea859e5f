import {
  CARE_ACTIONS,
  minuteOf,
  MOTHER,
  possiblePatients,
  type CareAction,
  type Labour,
  type Note,
} from '@lahira/domain';
import type { Words } from '@i18n/locale';
import { describeAction } from '@text/describeAction';

export interface ActionChoice {
  action: CareAction;
  patient?: number;
  label: string;
}

const FOR_MOTHER_OR_BABY: CareAction[] = ['iv_line', 'oxygen', 'ventilation'];

/** With a living baby, an action that either may need is offered for each, so it stays one tap. */
export function actionChoicesOf(labour: Labour, words: Words): ActionChoice[] {
  const patients = possiblePatients(labour);
  const choiceOf = (action: CareAction, patient?: number): ActionChoice => ({
    action,
    patient,
    label: describeAction({ action, patient }, labour.case, words),
  });
  return CARE_ACTIONS.flatMap((action) =>
    patients.length > 1 && FOR_MOTHER_OR_BABY.includes(action)
      ? patients.map((patient) => choiceOf(action, patient))
      : [choiceOf(action)],
  );
}

/** An action that names nobody was the mother's if no baby was alive then. */
export function recordsChoice(
  note: Note,
  { action, patient }: ActionChoice,
  labour: Labour,
): boolean {
  if (note.action !== action) {
    return false;
  }
  if (note.patient === undefined && patient !== undefined) {
    return patient === MOTHER && possiblePatients(labour, minuteOf(note.notedAt)).length === 1;
  }
  return (note.patient ?? MOTHER) === (patient ?? MOTHER);
}
