import { MEMBRANES } from '@lahira/domain';
import { useState } from 'react';
import { ChoiceField } from '@components/form/ChoiceField';
import { NumberField, TextField } from '@components/form/TextField';
import { Card } from '@components/ui/Card';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { unknownAdmissionFields } from '../caseForm/admissionGaps';
import { ADMISSION_FIELDS } from '../caseForm/caseFormSchema';

/** Asks for what an urgent arrival left unknown. */
export function AdmissionGapsCard({ labour }: LabourProps) {
  const { arrival, entities, fields, units } = useLocale().words;
  const unknown = unknownAdmissionFields(labour);
  // A box stays when a colleague fills it in, since what she has typed there will still be saved.
  const [unknownAtFirst] = useState(unknown);
  const asked = ADMISSION_FIELDS.filter(
    (name) => unknown.includes(name) || unknownAtFirst.includes(name),
  );
  if (asked.length === 0) {
    return null;
  }
  const unitOf: Record<string, string> = { age: units.years, gestationWeeks: units.weeks };

  return (
    <Card title={unknown.length > 0 ? arrival.incomplete : entities.case}>
      {asked.map((name) => {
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
