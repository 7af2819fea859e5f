import type { Birth } from '@lahira/domain';
import { FormSheet } from '@components/form/FormSheet';
import { useRecordForm } from '@components/form/useRecordForm';
import { useStoredTimes } from '@components/form/useStoredTimes';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { nameOfBaby } from '@text/describeBirth';
import { describeCase } from '@text/describeCase';
import { BabyEndingFields } from './BabyEndingFields';
import { babyEndingSchema } from './babySchema';

interface Props extends LabourProps {
  /** As it was when she opened the sheet. */
  birth: Birth;
  close(): void;
}

export function BabyEndingSheet({ labour, birth, close }: Props) {
  const { words } = useLocale();
  const { save } = useSave(labour.case.id);
  const stored = labour.births.find(({ id }) => id === birth.id) ?? birth;
  const form = useRecordForm(babyEndingSchema(stored, useServices().now), birth);
  useStoredTimes(form, stored);

  return (
    <FormSheet
      form={form}
      caseId={labour.case.id}
      keptAs={{ id: `BabyEnding/${birth.id}`, kind: 'babyEnding', fetus: birth.fetus }}
      title={nameOfBaby(labour.case, birth.fetus, words)}
      subtitle={describeCase(labour.case, words)}
      onSave={(fields) => save({ entity: 'birth', before: birth, fields })}
      close={close}>
      <BabyEndingFields />
    </FormSheet>
  );
}
