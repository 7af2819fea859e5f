import {
  babiesHere,
  BABY_RESULTS,
  BIRTH_MODES,
  BLOOD_GROUPS,
  MOTHER_CONDITIONS,
  outcomeOfCare,
  REFERRAL_CHECKLIST,
  RHESUS_TYPES,
} from '@lahira/domain';
import { useFormState } from 'react-hook-form';
import { CheckboxField, ChoiceField } from '@components/form/ChoiceField';
import { PersonFields } from '@components/form/PersonFields';
import { TextField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { Card } from '@components/ui/Card';
import { FoldingSection } from '@components/ui/FoldingSection';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { describeEscorts } from '@text/describeEscorts';
import { EscortButton } from '../handover/EscortButton';

export function DetailsCard() {
  const { fields, referralForm } = useLocale().words;
  return (
    <Card title={referralForm.details}>
      <TextField name="contactPhone" label={fields.contactPhone} keyboardType="phone-pad" />
      <TextField
        name="haemoglobin"
        label={fields.haemoglobin}
        unit="g/dL"
        keyboardType="decimal-pad"
      />
      <ChoiceField isOptional name="bloodGroup" label={fields.bloodGroup} options={BLOOD_GROUPS} />
      <ChoiceField isOptional name="rhesus" label={fields.rhesus} options={RHESUS_TYPES} />
      <TextField name="allergies" label={fields.allergies} />
    </Card>
  );
}

export function JourneyCard({ labour, onEscort }: LabourProps & { onEscort: () => void }) {
  const { fields, referralForm } = useLocale().words;
  const { nameOf } = useColleagues();
  const asksAboutBaby =
    babiesHere(labour).length > 0 || labour.referral?.babyGoesAlong !== undefined;
  return (
    <Card title={referralForm.journey}>
      <TimeField name="decidedAt" label={fields.decidedAt} />
      <TimeField canClear name="leftAt" label={fields.leftAt} />
      {!outcomeOfCare(labour) && <EscortButton labour={labour} onPress={onEscort} />}
      <TextField
        name="escort"
        label={fields.escort}
        placeholder={describeEscorts(labour, nameOf)}
        autoCapitalize="words"
      />
      {asksAboutBaby && (
        <ChoiceField
          isOptional
          name="babyGoesAlong"
          label={fields.babyGoesAlong}
          options={[true, false]}
        />
      )}
      <CheckboxField name="checklist" label={fields.checklist} options={REFERRAL_CHECKLIST} />
      <PersonFields name="referredBy" />
    </Card>
  );
}

export function ResultSection() {
  const { fields, letter, referralForm } = useLocale().words;
  const { errors } = useFormState();
  return (
    <FoldingSection
      title={letter.result}
      summary={referralForm.resultHint}
      mustOpen={errors.resultNote !== undefined}>
      <ChoiceField
        isOptional
        name="motherResult"
        label={fields.motherResult}
        options={MOTHER_CONDITIONS}
      />
      <ChoiceField
        isOptional
        name="resultBirthMode"
        label={fields.resultBirthMode}
        options={BIRTH_MODES}
      />
      <ChoiceField isOptional name="babyResult" label={fields.babyResult} options={BABY_RESULTS} />
      <TextField multiline name="resultNote" label={fields.resultNote} />
    </FoldingSection>
  );
}
