import {
  birthFieldsSchema,
  caseFieldsSchema,
  identityFields,
  referralFieldsSchema,
  type Labour,
} from '@lahira/domain';
import { z } from 'zod';
import { formSchemaOf, toFormValues } from '@components/form/formValues';
import type { Draft } from '@db/saveDrafts';
import { liveBirthsOf } from '@documents/birthLetter/birthLetterFacts';
import type { Format } from '@i18n/createFormat';
import { birthDraft } from '../birth/birthDraft';

const familySchema = caseFieldsSchema.pick({ address: true }).extend(identityFields);
const contactSchema = referralFieldsSchema.pick({ contactPhone: true });
const babySchema = birthFieldsSchema.pick({
  babyName: true,
  childNumber: true,
  letterNumber: true,
});

/** By number and not by place, since a colleague can change who is listed while the form waits. */
export function babyKey(fetus: number): string {
  return `baby${fetus}`;
}

export function identitySchema(labour: Labour) {
  return z.object({
    family: formSchemaOf(familySchema, labour.case),
    contact: formSchemaOf(contactSchema),
    babies: z.record(z.string(), formSchemaOf(babySchema)),
  });
}

type Identity = z.output<ReturnType<typeof identitySchema>>;

export function identityValues(labour: Labour, format: Format) {
  return {
    family: toFormValues(familySchema, labour.case, format),
    contact: toFormValues(contactSchema, labour.referral, format),
    babies: Object.fromEntries(
      liveBirthsOf(labour).map((birth) => [
        babyKey(birth.fetus),
        toFormValues(babySchema, birth, format),
      ]),
    ),
  };
}

export function identityDrafts(labour: Labour, { family, contact, babies }: Identity): Draft[] {
  const drafts: Draft[] = [
    { entity: 'case', before: labour.case, fields: family },
    ...liveBirthsOf(labour).map(({ fetus }) =>
      birthDraft(labour, fetus, { ...babies[babyKey(fetus)] }),
    ),
  ];
  if (contact.contactPhone !== labour.referral?.contactPhone) {
    drafts.push({ entity: 'referral', before: labour.referral, fields: contact });
  }
  return drafts;
}
