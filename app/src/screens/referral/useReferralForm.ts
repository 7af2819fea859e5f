import {
  hasReferralDetails,
  isUnresolved,
  ownFieldsOf,
  referralFieldsSchema,
  toIso,
  type Referral,
  type ReferralFields,
} from '@lahira/domain';
import { useState } from 'react';
import { toFormValues } from '@components/form/formValues';
import { useRecordForm } from '@components/form/useRecordForm';
import type { Dossier } from '@documents/dossier';
import { useSave } from '@hooks/queries/useSave';
import { titleOfWarning } from '@i18n/describeWarning';

const formSchema = referralFieldsSchema.omit({ caseId: true });

type Answers = Omit<ReferralFields, 'caseId'>;

/** A new referral starts from the warnings that stand, so that in a hurry she need type nothing. */
function suggestionFrom({ labour, judgement, locale, now }: Dossier): Answers {
  const titles = judgement.warnings
    .filter(isUnresolved)
    .map((warning) => titleOfWarning(warning, locale.words));
  return labour.outcome ? {} : { referralReason: titles.join('; '), decidedAt: toIso(now) };
}

export function useReferralForm(dossier: Dossier) {
  const { labour, locale } = dossier;
  const { save } = useSave(labour.case.id);
  const [before, setBefore] = useState(labour.referral);
  const form = useRecordForm(
    formSchema,
    hasReferralDetails(before) ? before : suggestionFrom(dossier),
  );

  /** Gives the dossier with the referral as saved. */
  async function store(answers: Answers): Promise<Dossier> {
    const referral = (await save({ entity: 'referral', before, fields: answers })).first
      .record as Referral;
    setBefore(referral);
    form.reset(toFormValues(formSchema, referral, locale.format));
    return { ...dossier, labour: { ...labour, referral } };
  }

  return { form, store, callOff: () => store(ownFieldsOf('referral', {})) };
}
