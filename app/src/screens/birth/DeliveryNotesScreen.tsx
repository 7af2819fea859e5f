import {
  DELIVERY_SECTIONS,
  deliveryNotesFieldsSchema,
  isAhead,
  minuteOf,
  unaskedAnswersIn,
  validationError,
  type Milestones,
} from '@lahira/domain';
import { useState } from 'react';
import { FormScreen } from '@components/form/FormScreen';
import { useRecordForm } from '@components/form/useRecordForm';
import { Card } from '@components/ui/Card';
import { DetailRow } from '@components/ui/DetailRow';
import { Header } from '@components/ui/Header';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useSave } from '@hooks/queries/useSave';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { describeCase } from '@text/describeCase';
import { describeField, labelOfField } from '@text/describeField';
import { DeliveryQuestion } from './DeliveryQuestion';

function notesSchema(now: () => number, { lastBirthAt, placentaAt: recordedAt }: Milestones) {
  return deliveryNotesFieldsSchema
    .omit({ caseId: true })
    .refine(
      ({ placentaAt }) => !placentaAt || !isAhead(minuteOf(placentaAt), now()),
      validationError('time_ahead', 'placentaAt'),
    )
    .refine(
      ({ placentaAt }) =>
        !placentaAt || lastBirthAt === undefined || minuteOf(placentaAt) >= lastBirthAt,
      validationError('time_before_birth', 'placentaAt'),
    )
    .refine(
      ({ placentaAt }) =>
        !placentaAt || lastBirthAt !== undefined || minuteOf(placentaAt) === recordedAt,
      validationError('birth_not_recorded', 'placentaAt'),
    );
}

function NotesForm({ labour }: LabourProps) {
  const locale = useLocale();
  const { words } = locale;
  const { save } = useSave(labour.case.id);
  const { milestones } = useAssessment(labour);
  const [before] = useState(labour.deliveryNotes);
  const form = useRecordForm(notesSchema(useServices().now, milestones), before);

  return (
    <FormScreen
      form={form}
      title={words.entities.deliveryNotes}
      subtitle={describeCase(labour.case, words)}
      onSave={(fields) => save({ entity: 'deliveryNotes', before, fields })}>
      <Text variant="small" color="textSecondary">
        {words.deliveryNotes.hint}
      </Text>
      {DELIVERY_SECTIONS.map(({ section, fields }) => (
        <Card key={section} title={words.deliveryNotes[section]}>
          {unaskedAnswersIn(section, before).map((name) => (
            <DetailRow
              key={name}
              label={labelOfField(name, words)}
              value={describeField('deliveryNotes', name, before?.[name], locale)}
            />
          ))}
          {fields.map((name) => (
            <DeliveryQuestion key={name} name={name} />
          ))}
        </Card>
      ))}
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
        const answered = [...unaskedAnswersIn(section, labour.deliveryNotes), ...fields]
          .map((name) => ({
            name,
            value: describeField('deliveryNotes', name, labour.deliveryNotes?.[name], locale),
          }))
          .filter(({ value }) => value);
        return (
          <Card key={section} title={words.deliveryNotes[section]}>
            {answered.map(({ name, value }) => (
              <DetailRow key={name} label={labelOfField(name, words)} value={value} />
            ))}
            {answered.length === 0 && (
              <Text variant="small" color="textSecondary">
                {words.common.notRecorded}
              </Text>
            )}
          </Card>
        );
      })}
    </Screen>
  );
}

export function DeliveryNotesScreen({ labour }: LabourProps) {
  // A form that she has open stays when a colleague closes the case.
  const [wasClosed] = useState(labour.outcome !== undefined);
  return wasClosed ? <ClosedNotes labour={labour} /> : <NotesForm labour={labour} />;
}
