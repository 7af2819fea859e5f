import {
  entriesOf,
  fetusesOnRecord,
  minuteOf,
  hasTwins,
  toIso,
  type CaseFields,
} from '@lahira/domain';
import { useState } from 'react';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { CaseForm } from './CaseForm';

export function EditCaseScreen({ labour }: LabourProps) {
  const { words } = useLocale();
  const { now } = useServices();
  const { save } = useSave(labour.case.id);
  // Only what she changes from this copy is sent, so a colleague's edit meanwhile survives.
  const [before] = useState(labour.case);
  const firstEntry = entriesOf(labour).find(({ at }) => at >= minuteOf(labour.case.admittedAt));

  function saveEdit(fields: Partial<CaseFields>) {
    const hasFoundTwins = !hasTwins(before) && hasTwins(fields);
    const twinsFoundAt = hasFoundTwins ? toIso(now()) : before.twinsFoundAt;
    return save({ entity: 'case', before, fields: { ...fields, twinsFoundAt } });
  }

  return (
    <CaseForm
      title={words.caseForm.editTitle}
      submitLabel={words.common.save}
      startingFrom={before}
      recorded={before}
      current={labour.case}
      fewestFetuses={fetusesOnRecord(labour)}
      firstEntryAt={firstEntry?.at}
      onSave={saveEdit}
    />
  );
}
