import { zodResolver } from '@hookform/resolvers/zod';
import { PAYERS } from '@lahira/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { NumberField, TextField } from '@components/form/TextField';
import { Card } from '@components/ui/Card';
import type { LabourProps } from '@components/WithLabour';
import { liveBirthsOf } from '@documents/birthLetter/birthLetterFacts';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { nameOfBaby } from '@text/describeBirth';
import { describeCase } from '@text/describeCase';
import { babyKey, identityDrafts, identitySchema, identityValues } from './identityForm';

export function IdentityScreen({ labour }: LabourProps) {
  const { words, format } = useLocale();
  const { fields, identity } = words;
  const { save } = useSave(labour.case.id);
  // Only what she changes from this copy is sent, so a colleague's edit meanwhile survives.
  const [asOpened] = useState(labour);
  const form = useForm({
    shouldFocusError: false,
    resolver: zodResolver(identitySchema(asOpened)),
    defaultValues: identityValues(asOpened, format),
  });

  return (
    <FormScreen
      form={form}
      title={identity.title}
      subtitle={describeCase(labour.case, words)}
      onSave={(values) => save(...identityDrafts(asOpened, values))}>
      <Card title={identity.mother}>
        <NumberField name="family.nik" label={fields.nik} grow={false} />
        <ChoiceField isOptional name="family.payer" label={fields.payer} options={PAYERS} />
        <NumberField name="family.jknNumber" label={fields.jknNumber} grow={false} />
        <TextField
          name="contact.contactPhone"
          label={fields.contactPhone}
          keyboardType="phone-pad"
        />
      </Card>
      <Card title={fields.address}>
        <TextField name="family.address" label={identity.street} autoCapitalize="words" />
        <TextField name="family.village" label={fields.village} autoCapitalize="words" />
        <TextField name="family.district" label={fields.district} autoCapitalize="words" />
        <TextField name="family.regency" label={fields.regency} autoCapitalize="words" />
      </Card>
      <Card title={identity.father}>
        <TextField name="family.fatherName" label={fields.fatherName} autoCapitalize="words" />
        <NumberField name="family.fatherNik" label={fields.fatherNik} grow={false} />
        <TextField name="family.fatherOccupation" label={fields.fatherOccupation} />
      </Card>
      {liveBirthsOf(asOpened).map(({ fetus }) => (
        <Card key={fetus} title={nameOfBaby(labour.case, fetus, words)}>
          <TextField
            name={`babies.${babyKey(fetus)}.babyName`}
            label={fields.babyName}
            autoCapitalize="words"
          />
          <NumberField
            name={`babies.${babyKey(fetus)}.childNumber`}
            label={fields.childNumber}
            grow={false}
          />
          <TextField
            name={`babies.${babyKey(fetus)}.letterNumber`}
            label={fields.letterNumber}
            autoCapitalize="characters"
          />
        </Card>
      ))}
    </FormScreen>
  );
}
