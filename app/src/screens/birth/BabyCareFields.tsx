import { BABY_CARE_FIELDS, RESUSCITATION_STEPS } from '@lahira/domain';
import { CheckboxField } from '@components/form/ChoiceField';
import { TimeField } from '@components/form/TimeField';
import { useLocale } from '@hooks/useLocale';

export function BabyCareFields({ path = '' }: { path?: string }) {
  const { fields } = useLocale().words;
  return (
    <>
      <CheckboxField
        name={`${path}resuscitation`}
        label={fields.resuscitation}
        options={RESUSCITATION_STEPS}
      />
      {BABY_CARE_FIELDS.map((name) => (
        <TimeField key={name} canClear name={path + name} label={fields[name]} />
      ))}
    </>
  );
}
