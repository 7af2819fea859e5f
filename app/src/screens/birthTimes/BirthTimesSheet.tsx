import { BIRTH_PLACES } from '@lahira/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { birthTimeForKeys } from '@clock/birthTimeForKeys';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormSheet } from '@components/form/FormSheet';
import { toFormValues } from '@components/form/formValues';
import { PersonFields } from '@components/form/PersonFields';
import { TimeField } from '@components/form/TimeField';
import { useRecordForm } from '@components/form/useRecordForm';
import { useStoredTimes } from '@components/form/useStoredTimes';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useOpenedAt } from '@hooks/useClock';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { nameOfTwin } from '@text/describeBirth';
import { describeCase } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import {
  birthTimesDrafts,
  birthTimesSchema,
  isPlacentaInDoubt,
  recordedTimes,
  subjectOfSheet,
  type BirthTimes,
} from './birthTimes';
import { QuickTimeField } from './QuickTimeField';

interface Props extends LabourProps {
  /** What she has already said, in starting an urgent arrival. */
  known?: Partial<BirthTimes>;
  close(): void;
}

/** For a birth that is entered afterwards. Its times may precede her arrival, which they do not move. */
export function BirthTimesSheet({ labour, known, close }: Props) {
  const { words, format } = useLocale();
  const { fields } = words;
  const { now } = useServices();
  const { save } = useSave(labour.case.id);
  // Only what she changes from this copy is sent, so a colleague's entry meanwhile survives.
  const [asOpened] = useState(labour);
  const { fetus, isLastBaby } = subjectOfSheet(asOpened);
  const openedAt = useOpenedAt();
  const schema = birthTimesSchema(labour, now, fetus);
  const recorded = recordedTimes(asOpened);
  const form = useRecordForm(schema, { ...recorded, ...known });
  useStoredTimes(form, recordedTimes(labour, fetus));
  const times = useWatch({ control: form.control }) as BirthTimes;
  const bornAt = times.birthAt ? birthTimeForKeys(times.birthAt, labour) : undefined;
  const twin = nameOfTwin(asOpened.case, fetus, words);

  return (
    <FormSheet
      form={form}
      caseId={labour.case.id}
      keptAs={{ id: `BirthTimes/${labour.case.id}/${fetus}`, kind: 'birthTimes', fetus }}
      stored={toFormValues(schema, recorded, format)}
      title={words.arrival.birthTimes}
      subtitle={describeCase(labour.case, words)}
      onSave={(checked) => save(...birthTimesDrafts(asOpened, checked))}
      close={close}>
      <TimeField name="admittedAt" label={fields.admittedAt} />
      <QuickTimeField
        name="birthAt"
        label={joinParts([fields.birthAt, twin])}
        from={openedAt}
        minutes={[-20, -15, -10, -5, 0]}
      />
      {isLastBaby && (
        <>
          <QuickTimeField
            canClear
            name="injectionAt"
            label={words.birth.injection}
            from={bornAt}
            minutes={[0, 1, 2, 3, 5]}
          />
          <QuickTimeField
            canClear
            name="placentaAt"
            label={fields.placentaAt}
            from={bornAt}
            minutes={[3, 5, 8, 10, 15]}
          />
          {times.birthAt !== '' && isPlacentaInDoubt(times) && (
            <ChoiceField
              name="placentaBeforeArrival"
              label={fields.placentaBeforeArrival}
              options={[true, false]}
            />
          )}
        </>
      )}
      <ChoiceField isOptional name="place" label={fields.place} options={BIRTH_PLACES} />
      <PersonFields name="attendedBy" />
    </FormSheet>
  );
}
