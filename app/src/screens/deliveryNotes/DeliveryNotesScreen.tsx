import { DELIVERY_SECTIONS, recordedAnswers, unaskedAnswersIn, usualAnswers } from '@lahira/domain';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { FormScreen } from '@components/form/FormScreen';
import { useRecordForm } from '@components/form/useRecordForm';
import { useStoredTimes } from '@components/form/useStoredTimes';
import { DetailRow } from '@components/ui/DetailRow';
import { FoldingSection } from '@components/ui/FoldingSection';
import { Header } from '@components/ui/Header';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useBegunBeforeClosing } from '@hooks/queries/useFormStart';
import { useSave } from '@hooks/queries/useSave';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import type { Routes } from '@navigation/routes';
import { describeCase } from '@text/describeCase';
import { deliveryNotesSchema } from './deliveryNotesSchema';
import { DeliverySectionFields } from './DeliverySectionFields';
import { describeAnswers } from './describeAnswers';
import { UsualCourseCard } from './UsualCourseCard';

function NotesForm({ labour }: LabourProps) {
  const { words } = useLocale();
  const { save } = useSave(labour.case.id);
  const { params } = useRoute<RouteProp<Routes, 'DeliveryNotes'>>();
  const assessment = useAssessment(labour);
  const [before] = useState(labour.deliveryNotes);
  const form = useRecordForm(deliveryNotesSchema(useServices().now, assessment.milestones), {
    ...before,
    ...recordedAnswers(labour, assessment),
  });
  useStoredTimes(form, labour.deliveryNotes);

  return (
    <FormScreen
      form={form}
      title={words.entities.deliveryNotes}
      subtitle={describeCase(labour.case, words)}
      onSave={(fields) => save({ entity: 'deliveryNotes', before, fields })}>
      {!params.section && <UsualCourseCard usual={usualAnswers(labour, assessment)} />}
      {DELIVERY_SECTIONS.map(({ section, fields }) => (
        <DeliverySectionFields
          key={section}
          section={section}
          fields={fields}
          stored={before}
          startsOpen={section === params.section}
        />
      ))}
      <Text variant="small" color="textSecondary">
        {words.deliveryNotes.hint}
      </Text>
    </FormScreen>
  );
}

function ClosedNotes({ labour }: LabourProps) {
  const locale = useLocale();
  const { words } = locale;
  return (
    <Screen
      header={
        <Header title={words.entities.deliveryNotes} subtitle={describeCase(labour.case, words)} />
      }>
      {DELIVERY_SECTIONS.map(({ section, fields }) => {
        const names = [...unaskedAnswersIn(section, labour.deliveryNotes), ...fields];
        const answered = describeAnswers(names, labour.deliveryNotes, locale);
        return (
          <FoldingSection
            key={section}
            title={words.deliveryNotes[section]}
            startsOpen={answered.length > 0}>
            {answered.map(({ name, label, value }) => (
              <DetailRow key={name} label={label} value={value} />
            ))}
            {answered.length === 0 && (
              <Text variant="small" color="textSecondary">
                {words.common.notRecorded}
              </Text>
            )}
          </FoldingSection>
        );
      })}
    </Screen>
  );
}

export function DeliveryNotesScreen({ labour }: LabourProps) {
  const wasActive = useBegunBeforeClosing(labour);
  return wasActive ? <NotesForm labour={labour} /> : <ClosedNotes labour={labour} />;
}
