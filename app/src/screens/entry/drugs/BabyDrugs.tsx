import { babiesHere, twinNumberOf, type BabyCareField } from '@lahira/domain';
import { View } from 'react-native';
import { FoldingSection } from '@components/ui/FoldingSection';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { BabyCareRow } from '../../birth/BabyCareRow';

const DRUG_FIELDS: BabyCareField[] = ['vitaminKAt', 'eyeOintmentAt', 'hepatitisBAt'];

/** A baby's drugs are times on its birth record, so these are the rows of its own card. */
export function BabyDrugs({ labour }: LabourProps) {
  const { drugSheet, readings } = useLocale().words;
  const babies = babiesHere(labour);
  if (babies.length === 0) {
    return null;
  }

  return (
    <FoldingSection title={drugSheet.forBaby}>
      {babies.map((birth) => (
        <View key={birth.id}>
          {twinNumberOf(labour.case, birth.fetus) !== undefined && (
            <Text role="heading" variant="label" color="textSecondary">
              {readings.baby(birth.fetus)}
            </Text>
          )}
          {DRUG_FIELDS.map((name) => (
            <BabyCareRow key={name} labour={labour} birth={birth} name={name} mayRecord />
          ))}
        </View>
      ))}
    </FoldingSection>
  );
}
