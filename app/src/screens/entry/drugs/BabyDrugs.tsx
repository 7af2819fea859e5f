import { babiesHere, twinNumberOf, type BabyCareField } from '@lahira/domain';
import { View } from 'react-native';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { BabyCareRow } from '../../birth/BabyCareRow';

const DRUG_FIELDS: BabyCareField[] = ['vitaminKAt', 'eyeOintmentAt', 'hepatitisBAt'];

/** A baby's drugs are times on its birth record, so these are the rows of its own card. */
export function BabyDrugs({ labour }: LabourProps) {
  const { quickAdd, readings } = useLocale().words;
  return babiesHere(labour).map((birth) => (
    <View key={birth.id}>
      <Text role="heading" variant="label" color="textSecondary">
        {twinNumberOf(labour.case, birth.fetus) ? readings.baby(birth.fetus) : quickAdd.baby}
      </Text>
      {DRUG_FIELDS.map((name) => (
        <BabyCareRow key={name} labour={labour} birth={birth} name={name} mayRecord />
      ))}
    </View>
  ));
}
