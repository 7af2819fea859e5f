import { MEMBRANES, RISK_FACTORS, type CaseFields } from '@lahira/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CheckboxField, ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { NumberField, TextField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { useRecordForm } from '@components/form/useRecordForm';
import { useStoredTimes } from '@components/form/useStoredTimes';
import { Card } from '@components/ui/Card';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { layout } from '@theme/layout';
import { caseFormSchema } from './caseFormSchema';
import { useConfirmAdmission } from './useConfirmAdmission';

interface Props {
  title: string;
  submitLabel: string;
  startingFrom: Partial<CaseFields>;
  /** The case that she is editing, if it is not a new one. */
  recorded?: CaseFields;
  /** That case as it stands now. */
  current?: CaseFields;
  firstEntryAt?: number;
  fewestFetuses?: number;
  onSave(fields: Omit<CaseFields, 'deleted'>): Promise<unknown>;
  onSaved?(): void;
}

export function CaseForm({
  startingFrom,
  recorded,
  current,
  firstEntryAt,
  fewestFetuses,
  ...screen
}: Props) {
  const { fields, units, caseForm } = useLocale().words;
  const form = useRecordForm(
    caseFormSchema({ recorded, now: useServices().now, firstEntryAt, fewestFetuses }),
    startingFrom,
  );
  useStoredTimes(form, current);
  const confirm = useConfirmAdmission(startingFrom);
  const membranes = useWatch({ control: form.control, name: 'membranes' });
  const thenFocus = (next: string) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    }) as const;

  // Nothing of a new case is stored, so its time of admission is kept with what she types.
  const stored = recorded ? undefined : {};

  return (
    <FormScreen form={form} stored={stored} confirm={confirm} {...screen}>
      <Card>
        <View style={layout.columns}>
          <TextField
            grow
            name="patientName"
            label={fields.patientName}
            autoCapitalize="words"
            {...thenFocus('age')}
          />
          <View style={styles.bed}>
            <TextField name="bed" label={fields.bed} {...thenFocus('age')} />
          </View>
        </View>
        <View style={layout.columns}>
          <NumberField
            name="age"
            label={fields.age}
            unit={units.years}
            {...thenFocus('gestationWeeks')}
          />
          <NumberField
            name="gestationWeeks"
            label={fields.gestationWeeks}
            unit={units.weeks}
            {...thenFocus('gravida')}
          />
        </View>
        <View style={layout.columns}>
          <NumberField name="gravida" label={fields.gravida} {...thenFocus('para')} />
          <NumberField name="para" label={fields.para} {...thenFocus('abortus')} />
          <NumberField name="abortus" label={fields.abortus} />
        </View>
      </Card>
      <Card>
        <ChoiceField name="membranes" label={fields.membranes} options={MEMBRANES} />
        {membranes === 'ruptured' && (
          <TimeField canClear name="ruptureAt" label={fields.ruptureAt} />
        )}
        <TimeField name="admittedAt" label={fields.admittedAt} />
      </Card>
      <Card title={caseForm.extras}>
        <TextField name="mrn" label={fields.mrn} autoCapitalize="characters" />
        <ChoiceField
          isOptional
          name="fetusCount"
          label={fields.fetusCount}
          options={['1', '2', '3', '4']}
        />
        <TimeField canClear name="painsSince" label={fields.painsSince} />
        <TextField name="address" label={fields.address} autoCapitalize="words" />
        <CheckboxField name="riskFactors" label={fields.riskFactors} options={RISK_FACTORS} />
        <TextField multiline name="riskNotes" label={fields.riskNotes} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ bed: { width: '31%' } });
