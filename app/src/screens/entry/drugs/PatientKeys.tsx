import { hasTwins } from '@lahira/domain';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import type { InputValues } from '@observations/inputs';
import { nameOfRecipient } from '@text/nameOfRecipient';
import type { PatientChoice } from './patientChoiceOf';

interface Props extends LabourProps {
  choice: PatientChoice;
  onChange(changes: InputValues): void;
}

export function PatientKeys({ labour, choice, onChange }: Props) {
  const { words } = useLocale();
  return (
    <ChoiceGroup
      label={words.fields.patient}
      options={choice.options}
      labelOf={(patient) => nameOfRecipient(patient, hasTwins(labour.case), words)}
      chosen={[choice.chosen]}
      onPress={(patient) => onChange({ patient: String(patient) })}
    />
  );
}
