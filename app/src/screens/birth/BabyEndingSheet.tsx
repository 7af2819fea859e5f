import type { Birth, Case } from '@lahira/domain';
import { FormSheet } from '@components/form/FormSheet';
import { useRecordForm } from '@components/form/useRecordForm';
import { useStoredTimes } from '@components/form/useStoredTimes';
import { useLabour } from '@hooks/queries/useLabours';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { nameOfBaby } from '@text/describeBirth';
import { describeCase } from '@text/describeCase';
import { BabyEndingFields } from './BabyEndingFields';
import { babyEndingSchema } from './babySchema';

interface Props {
  caseRecord: Case;
  birth: Birth;
  close(): void;
}

export function BabyEndingSheet({ caseRecord, birth, close }: Props) {
  const { words } = useLocale();
  const { save } = useSave(caseRecord.id);
  const stored = useLabour(caseRecord.id).data?.births.find(({ id }) => id === birth.id) ?? birth;
  const form = useRecordForm(babyEndingSchema(stored, useServices().now), birth);
  useStoredTimes(form, stored);

  return (
    <FormSheet
      form={form}
      id={`BabyEnding/${birth.id}`}
      title={nameOfBaby(caseRecord, birth.fetus, words)}
      subtitle={describeCase(caseRecord, words)}
      onSave={(fields) => save({ entity: 'birth', before: birth, fields })}
      close={close}>
      <BabyEndingFields />
    </FormSheet>
  );
}
