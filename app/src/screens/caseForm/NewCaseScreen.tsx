import { toIso } from '@lahira/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v7 as uuid } from 'uuid';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { CaseForm } from './CaseForm';

export function NewCaseScreen() {
  const { words } = useLocale();
  const navigation = useNavigation();
  const [caseId] = useState(() => uuid());
  const { save } = useSave(caseId);
  const { now } = useServices();
  const [admittedAt] = useState(() => toIso(now()));

  return (
    <CaseForm
      title={words.caseList.newCase}
      submitLabel={words.caseForm.start}
      startingFrom={{ admittedAt }}
      onSave={(fields) => save({ entity: 'case', fields })}
      onSaved={() => navigation.dispatch(StackActions.replace('Partograph', { caseId }))}
    />
  );
}
