import { toIso } from '@lahira/domain';
import { Fragment } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { BABY_ENDINGS } from './babySchema';

/** Ticking Referred or Died brings up its time, set to now, and its cause. */
export function BabyEndingFields({ path = '' }: { path?: string }) {
  const { baby, codes, fields } = useLocale().words;
  const { now } = useServices();
  const { me } = useColleagues();
  const { setValue } = useFormContext();
  const times: string[] = useWatch({ name: BABY_ENDINGS.map(({ time }) => path + time) });
  const ticked = BABY_ENDINGS.filter((_, index) => times[index]);

  function toggle(pressed: string): void {
    const ending = BABY_ENDINGS.find(({ code }) => code === pressed);
    if (!ending) {
      return;
    }
    const time = ticked.includes(ending) ? '' : toIso(now());
    setValue(path + ending.time, time, { shouldDirty: true });
    setValue(path + ending.cause, '', { shouldDirty: true });
    if (ending.code === 'referred') {
      setValue(`${path}referredBy`, time ? me.id : '', { shouldDirty: true });
    }
  }

  return (
    <>
      <ChoiceGroup
        allowsMany
        label={baby.sinceBirth}
        options={BABY_ENDINGS.map(({ code }) => code)}
        labelOf={(code) => codes[code]}
        chosen={ticked.map(({ code }) => code)}
        onPress={toggle}
      />
      {ticked.map(({ time, cause }) => (
        <Fragment key={time}>
          <TimeField name={path + time} label={fields[time]} />
          <TextField name={path + cause} label={fields[cause]} />
        </Fragment>
      ))}
    </>
  );
}
