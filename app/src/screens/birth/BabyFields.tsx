import { BIRTH_MODES } from '@lahira/domain';
import { View } from 'react-native';
import { ChoiceField } from '@components/form/ChoiceField';
import { NumberField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';

interface Props {
  /** Where in the form the baby is, when it holds several. */
  path?: string;
  asksMode?: boolean;
  mayBeUnborn?: boolean;
}

export function BabyFields({ path = '', asksMode = true, mayBeUnborn }: Props) {
  const { fields, codes, birth } = useLocale().words;
  return (
    <>
      <TimeField name={`${path}birthAt`} label={fields.birthAt} canClear={mayBeUnborn} />
      <View style={layout.columns}>
        <NumberField name={`${path}weightGrams`} label={fields.weightGrams} unit="g" />
        <NumberField
          name={`${path}lengthCm`}
          label={fields.lengthCm}
          unit="cm"
          keyboardType="decimal-pad"
        />
      </View>
      <View style={layout.columns}>
        <NumberField name={`${path}apgar1`} label={fields.apgar1} />
        <NumberField name={`${path}apgar5`} label={fields.apgar5} />
      </View>
      <View style={layout.columns}>
        <NumberField name={`${path}apgar10`} label={fields.apgar10} />
        <NumberField
          name={`${path}headCm`}
          label={fields.headCm}
          unit="cm"
          keyboardType="decimal-pad"
        />
      </View>
      <ChoiceField isOptional name={`${path}babySex`} label={fields.babySex} options={['F', 'M']} />
      <ChoiceField
        name={`${path}liveBirth`}
        label={birth.condition}
        options={[true, false]}
        labelOf={(isLive) => (isLive ? codes.live : codes.stillborn)}
      />
      {asksMode && (
        <ChoiceField isOptional name={`${path}mode`} label={fields.mode} options={BIRTH_MODES} />
      )}
    </>
  );
}
