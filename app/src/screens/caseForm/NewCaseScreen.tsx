import { toIso } from '@lahira/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v7 as uuid } from 'uuid';
import { useLiftRingObstacles } from '@hooks/queries/useRingObstacles';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useChangePreferences, usePreference } from '@hooks/usePreference';
import { useHasClockGoneBack } from '@hooks/useSyncStatus';
import { CaseForm } from './CaseForm';

export function NewCaseScreen() {
  const { words } = useLocale();
  const navigation = useNavigation();
  const [caseId] = useState(() => uuid());
  const { save } = useSave(caseId);
  const { askPermission } = useLiftRingObstacles();
  const hasAskedToNotify = usePreference('hasAskedToNotify');
  const changePreferences = useChangePreferences();
  const now = useNow();
  const admittedAt = useHasClockGoneBack() ? undefined : toIso(now);

  function openPartograph(): void {
    navigation.dispatch(StackActions.replace('Partograph', { caseId }));
    if (!hasAskedToNotify) {
      askPermission();
      changePreferences({ hasAskedToNotify: true });
    }
  }

  return (
    <CaseForm
      title={words.caseList.newCase}
      submitLabel={words.caseForm.start}
      startingFrom={{ admittedAt }}
      onSave={(fields) => save({ entity: 'case', fields })}
      onSaved={openPartograph}
    />
  );
}
