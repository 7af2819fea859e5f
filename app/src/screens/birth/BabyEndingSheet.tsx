import type { Birth, Case } from '@lahira/domain';
import { FormSheet } from '@components/form/FormSheet';
import { useRecordForm } from '@components/form/useRecordForm';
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
  const form = useRecordForm(babyEndingSchema(birth, useServices().now), birth);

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
