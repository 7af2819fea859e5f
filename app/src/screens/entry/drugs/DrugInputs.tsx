import { BABY_DRUGS, drugNamed, DRUGS, MOTHER } from '@lahira/domain';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { IconButton } from '@components/ui/IconButton';
import { Input } from '@components/ui/Input';
import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useRecordedDoses } from '@hooks/queries/useRecordedDoses';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import type { InputValues } from '@observations/inputs';
import { space } from '@theme/metrics';
import { DoseInputs } from './DoseInputs';
import { dosesOffered } from './dosesOffered';
import type { PatientChoice } from './patientChoiceOf';
import { PatientKeys } from './PatientKeys';

const MOTHER_DRUGS = DRUGS.filter((drug) => !BABY_DRUGS.includes(drug));

interface Props extends LabourProps, PropsWithChildren {
  values: InputValues;
  onChange(changes: InputValues): void;
  patientChoice?: PatientChoice;
  /** Given in labour, when an oxytocin drip has a sheet of its own. */
  onOpenDrip?(): void;
}

/** The list of names, with `children` above it, and once she has picked or typed one, its dose. */
export function DrugInputs({
  labour,
  values,
  onChange,
  patientChoice,
  onOpenDrip,
  children,
}: Props) {
  const { common, drugs, drugSheet, entry } = useLocale().words;
  const recorded = useRecordedDoses();
  const { name = '' } = values;
  const drug = drugNamed(name);
  const { guardAgainstDoubleTap } = useOverlays();

  function startAgainWith(newName: string): void {
    // A second tap on the name must not choose the dose that appears in its place.
    guardAgainstDoubleTap();
    onChange({ name: newName, dose: '', route: '' });
  }

  const list = (
    <>
      {children}
      <View style={styles.names}>
        {MOTHER_DRUGS.map((listed) => (
          <Button
            key={listed}
            grow
            size="sm"
            variant="neutral"
            label={drugs[listed]}
            onPress={() => startAgainWith(drugs[listed])}
            style={styles.name}
          />
        ))}
      </View>
    </>
  );
  const dose = (
    <>
      {patientChoice && <PatientKeys labour={labour} choice={patientChoice} onChange={onChange} />}
      {drug === 'oxytocin' && onOpenDrip && (
        <Notice
          variant="soft"
          message={drugSheet.dripInLabour}
          action={{ label: drugSheet.openDrip, onPress: onOpenDrip }}
        />
      )}
      {recorded.isError && <Notice message={drugSheet.dosesFailed} />}
      <DoseInputs
        offered={dosesOffered(
          name,
          recorded.data ?? [],
          patientChoice ? patientChoice.chosen : MOTHER,
        )}
        plainName={drug ? drugs[drug] : name}
        values={values}
        onChange={onChange}
      />
    </>
  );

  return (
    <>
      <View style={styles.box}>
        <Input
          grow
          label={entry.drugName}
          value={name}
          onChangeText={(text) => onChange({ name: text })}
        />
        {name !== '' && (
          <IconButton
            icon="close"
            label={common.clear(entry.drugName)}
            onPress={() => startAgainWith('')}
          />
        )}
      </View>
      {name === '' ? list : dose}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'flex-end' },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  name: { paddingHorizontal: space.sm },
});
