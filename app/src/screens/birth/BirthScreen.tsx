import { twinNumberOf, type Labour } from '@lahira/domain';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen } from '@components/form/FormScreen';
import { PersonFields } from '@components/form/PersonFields';
import { useRecordForm } from '@components/form/useRecordForm';
import { useStoredTimes } from '@components/form/useStoredTimes';
import { Card } from '@components/ui/Card';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import type { Routes } from '@navigation/routes';
import { describeCase } from '@text/describeCase';
import { nameOfBirth } from '@text/describeRecord';
import { BabyCareFields } from './BabyCareFields';
import { BabyEndingFields } from './BabyEndingFields';
import { BabyFields } from './BabyFields';
import { birthSchema } from './babySchema';
import { birthDraft } from './birthDraft';
import { useConfirmWeight } from './useConfirmWeight';
import { usePresumedAttendant } from './usePresumedAttendant';

export function BirthScreen({ labour }: LabourProps) {
  const { words } = useLocale();
  const { now } = useServices();
  const { fetus } = useRoute<RouteProp<Routes, 'Birth'>>().params;
  const { save } = useSave(labour.case.id);
  const presumedAttendant = usePresumedAttendant(labour);
  const confirmWeight = useConfirmWeight(labour);
  const [asOpened] = useState(labour);
  const birthIn = ({ births }: Labour) => births.find((birth) => birth.fetus === fetus);
  const form = useRecordForm(birthSchema(labour, fetus, now), birthIn(asOpened));
  useStoredTimes(form, birthIn(labour));

  return (
    <FormScreen
      form={form}
      title={nameOfBirth(twinNumberOf(labour.case, fetus), words)}
      subtitle={describeCase(labour.case, words)}
      confirm={({ weightGrams }) => confirmWeight(weightGrams)}
      onSave={(baby) => save(birthDraft(asOpened, fetus, baby))}>
      <Card>
        <BabyFields />
      </Card>
      <Card title={words.baby.care}>
        <BabyCareFields />
      </Card>
      <Card>
        <PersonFields name="attendedBy" presumed={presumedAttendant(fetus)} />
      </Card>
      <Card>
        <BabyEndingFields />
      </Card>
    </FormScreen>
  );
}
