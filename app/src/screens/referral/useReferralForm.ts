import {
  editableFieldsOf,
  isReferred,
  isUnresolved,
  toIso,
  type ReferralFields,
} from '@lahira/domain';
import { useState } from 'react';
import { toFormValues } from '@components/form/formValues';
import { useRecordForm } from '@components/form/useRecordForm';
import type { DocumentData } from '@documents/documentData';
import { useReadLabour } from '@hooks/queries/useReadLabour';
import { useSave } from '@hooks/queries/useSave';
import { useServices } from '@hooks/useServices';
import { titleOfWarning } from '@text/describeWarning';
import { answersSchema, referralFormSchema, type Answers } from './referralFormSchema';

const SUGGESTED_FIELDS = [
  ['referralReason', 'suggestedReason'],
  ['decidedAt', 'suggestedDecidedAt'],
] as const;

/** A new referral starts from the unresolved warnings, so that in a hurry she need type nothing. */
function suggestionFrom({ labour, assessment, locale, now }: DocumentData): Answers {
  const titles = assessment.warnings
    .filter(isUnresolved)
    .map((warning) => titleOfWarning(warning, locale.words));
  return labour.outcome
    ? {}
    : { referralReason: titles.join('; ') || undefined, decidedAt: toIso(now) };
}

/** A suggestion that she left alone is stored as one. What she typed or cleared replaces it. */
function fieldsToStore(
  answers: Answers,
  shown: Answers,
  isSuggestion: boolean,
): Partial<ReferralFields> {
  const { referralReason, decidedAt, ...others } = answers;
  const fields: Partial<ReferralFields> = others;
  for (const [typed, suggested] of SUGGESTED_FIELDS) {
    if (answers[typed] !== shown[typed]) {
      fields[typed] = answers[typed];
      fields[suggested] = undefined;
    } else if (isSuggestion) {
      fields[suggested] = shown[typed];
    }
  }
  return fields;
}

export function useReferralForm(documentData: DocumentData) {
  const { labour, locale } = documentData;
  const readLabour = useReadLabour(labour.case.id);
  const { now } = useServices();
  const { save } = useSave(labour.case.id);
  const [before, setBefore] = useState(labour.referral);
  const [suggestion, setSuggestion] = useState(() =>
    isReferred(labour) ? undefined : suggestionFrom(documentData),
  );
  const shown = suggestion ?? before ?? {};
  const form = useRecordForm(
    referralFormSchema({ now, admittedAt: labour.case.admittedAt, shown }),
    shown,
  );

  /** Gives the document data with the referral as it now stands, a colleague's edits included. */
  async function saveFields(fields: Partial<ReferralFields>): Promise<DocumentData> {
    await save({ entity: 'referral', before, fields });
    const referral = (await readLabour())?.referral;
    setBefore(referral);
    setSuggestion(undefined);
    form.reset(toFormValues(answersSchema, referral, locale.format));
    return { ...documentData, labour: { ...labour, referral } };
  }

  return {
    form,
    store: (answers: Answers) =>
      saveFields(fieldsToStore(answers, shown, suggestion !== undefined)),
    callOff: () => saveFields(editableFieldsOf('referral', {})),
  };
}
