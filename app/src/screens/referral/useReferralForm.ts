import {
  editableFieldsOf,
  hasReferralDetails,
  isUnresolved,
  referralFieldsSchema,
  toIso,
  type Referral,
  type ReferralFields,
} from '@lahira/domain';
import { useState } from 'react';
import { toFormValues } from '@components/form/formValues';
import { useRecordForm } from '@components/form/useRecordForm';
import type { DocumentData } from '@documents/documentData';
import { useSave } from '@hooks/queries/useSave';
import { titleOfWarning } from '@text/describeWarning';

const formSchema = referralFieldsSchema.omit({ caseId: true });

type Answers = Omit<ReferralFields, 'caseId'>;

/** A new referral starts from the unresolved warnings, so that in a hurry she need type nothing. */
function suggestionFrom({ labour, assessment, locale, now }: DocumentData): Answers {
  const titles = assessment.warnings
    .filter(isUnresolved)
    .map((warning) => titleOfWarning(warning, locale.words));
  return labour.outcome ? {} : { referralReason: titles.join('; '), decidedAt: toIso(now) };
}

export function useReferralForm(documentData: DocumentData) {
  const { labour, locale } = documentData;
  const { save } = useSave(labour.case.id);
  const [before, setBefore] = useState(labour.referral);
  const form = useRecordForm(
    formSchema,
    hasReferralDetails(before) ? before : suggestionFrom(documentData),
  );

  /** Gives the document data with the referral as saved. */
  async function store(answers: Answers): Promise<DocumentData> {
    const referral = (await save({ entity: 'referral', before, fields: answers })).first
      .record as Referral;
    setBefore(referral);
    form.reset(toFormValues(formSchema, referral, locale.format));
    return { ...documentData, labour: { ...labour, referral } };
  }

  return { form, store, callOff: () => store(editableFieldsOf('referral', {})) };
}
