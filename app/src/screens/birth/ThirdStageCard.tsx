import { injectionsOf } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { joinParts } from '@utils/joinParts';
import { useOpenEntry } from '../entry/useOpenEntry';
import { injectionDraft, USUAL_DOSE } from './injectionDraft';
import { RowButton } from './RowButton';
import { useConfirmPlacentaOrder } from './useConfirmOrder';
import { useRecordNow } from './useRecordNow';

/** The injection, the placenta and the blood loss, each one tap away. */
export function ThirdStageCard({ labour }: LabourProps) {
  const { words, format } = useLocale();
  const { birth, common, fields, types } = words;
  const { navigate } = useNavigation();
  const {
    bloodLossMl,
    stage,
    milestones: { placentaAt },
  } = useAssessment(labour);
  const caseId = labour.case.id;
  const { add } = useOpenEntry(caseId);
  const isActive = !labour.outcome;
  const injections = injectionsOf(labour).map(({ dose, name, givenAt }) =>
    joinParts([dose ?? name, format.clock(givenAt)]),
  );
  const isInjected = injections.length > 0;
  const whyNoTime = labour.deliveryNotes?.placentaBeforeArrival
    ? fields.placentaBeforeArrival
    : birth.noTime;
  const recordInjection = useRecordNow(labour, birth.injection, injectionDraft);
  const recordPlacenta = useRecordNow(
    labour,
    fields.placentaAt,
    (time) => ({
      entity: 'deliveryNotes',
      before: labour.deliveryNotes,
      fields: { placentaAt: time },
    }),
    useConfirmPlacentaOrder(labour),
  );

  return (
    <Card isList>
      <ListRow
        title={isInjected ? types.oxytocin : birth.injection}
        detail={injections.join('\n') || common.notRecorded}
        trailing={
          isActive && (
            <RowButton
              what={birth.injection}
              label={isInjected ? `+ ${USUAL_DOSE}` : birth.given}
              variant={isInjected ? 'soft' : 'primary'}
              onPress={recordInjection}
            />
          )
        }
      />
      {stage === 'third' ? (
        <ListRow
          title={birth.placenta}
          detail={common.notRecorded}
          trailing={
            isActive && (
              <RowButton
                what={birth.placenta}
                label={birth.delivered}
                variant="primary"
                onPress={recordPlacenta}
              />
            )
          }
        />
      ) : (
        <ListRow
          title={fields.placentaAt}
          detail={placentaAt === undefined ? whyNoTime : undefined}
          trailing={
            placentaAt !== undefined && <Text variant="value">{format.clock(placentaAt)}</Text>
          }
          onPress={() => navigate('DeliveryNotes', { caseId, section: 'stage3' })}
        />
      )}
      <ListRow
        title={birth.totalLoss}
        detail={bloodLossMl === undefined ? common.notRecorded : format.millilitres(bloodLossMl)}
        trailing={
          isActive && (
            <RowButton
              what={types.blood_loss}
              label={birth.add}
              onPress={() => add('blood_loss')}
            />
          )
        }
      />
    </Card>
  );
}
