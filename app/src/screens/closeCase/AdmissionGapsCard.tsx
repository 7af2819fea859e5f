import { MEMBRANES } from '@lahira/domain';
import { ChoiceField } from '@components/form/ChoiceField';
import { NumberField, TextField } from '@components/form/TextField';
import { Card } from '@components/ui/Card';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { unknownAdmissionFields } from '../caseForm/admissionGaps';

/** Asks for what an urgent arrival left unknown. */
export function AdmissionGapsCard({ labour }: LabourProps) {
  const { arrival, fields, units } = useLocale().words;
  const unknown = unknownAdmissionFields(labour);
  if (unknown.length === 0) {
    return null;
  }
  const unitOf: Record<string, string> = { age: units.years, gestationWeeks: units.weeks };

  return (
    <Card title={arrival.incomplete}>
      {unknown.map((name) => {
        const field = { name: `admission.${name}`, label: fields[name] };
        if (name === 'patientName') {
          return <TextField key={name} {...field} autoCapitalize="words" />;
        }
        if (name === 'membranes') {
          return <ChoiceField key={name} {...field} isOptional options={MEMBRANES} />;
        }
        return (
          <NumberField
            key={name}
            {...field}
            grow={false}
            unit={unitOf[name]}
            isOptional={name === 'gestationWeeks'}
          />
        );
      })}
    </Card>
  );
}
