import { useConfirmPlacentaOrder } from './useConfirmOrder';
import { babiesOf, injectionsOf, twinNumberOf } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { describeBaby, nameOfBirth } from '@text/describeRecord';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import { OXYTOCIN } from '../entry/entryDraft';
import { useOpenEntry } from '../entry/useOpenEntry';
import type { LabourViewProps } from '../partograph/LabourViewProps';
import { BeforeBirthCard } from './BeforeBirthCard';
import { ChecksTable } from './ChecksTable';
import { useRecordNow } from './useRecordNow';

const USUAL_DOSE = '10 U IM';

/** The third and fourth stage: what has been done, and the six checks. */
export function AfterBirthView({ labour, onTapEntries }: LabourViewProps) {
  const locale = useLocale();
  const { words, format } = locale;
  const { navigate } = useNavigation();
  const {
    bloodLossMl,
    stage,
    milestones: { placentaAt },
  } = useAssessment(labour);
  const caseId = labour.case.id;
  const { add } = useOpenEntry(caseId);
  const isActive = !labour.outcome;
  const injections = injectionsOf(labour);

  const recordInjection = useRecordNow(labour, words.birth.injection, (givenAt) => ({
    entity: 'medication',
    fields: { kind: 'oxytocin', name: OXYTOCIN, dose: USUAL_DOSE, givenAt },
  }));
  const recordPlacenta = useRecordNow(
    labour,
    words.fields.placentaAt,
    (time) => ({
      entity: 'deliveryNotes',
      before: labour.deliveryNotes,
      fields: { placentaAt: time },
    }),
    useConfirmPlacentaOrder(labour),
  );

  const action = (title: string, label: string, onPress: () => void, isDone = false) =>
    isActive && (
      <Button
        size="sm"
        variant={isDone ? 'soft' : 'primary'}
        label={label}
        aria-label={`${title}: ${label}`}
        onPress={onPress}
        style={styles.action}
      />
    );

  return (
    <ScrollView contentContainerStyle={[layout.column, styles.view]}>
      <Card isList>
        {babiesOf(labour).map((birth) => (
          <ListRow
            key={birth.id}
            title={nameOfBirth(twinNumberOf(labour.case, birth.fetus), words)}
            detail={describeBaby(birth, locale) || (isActive ? words.birth.addDetails : undefined)}
            trailing={<Text variant="value">{format.clock(birth.birthAt)}</Text>}
            onPress={() =>
              isActive
                ? navigate('Birth', { caseId, fetus: birth.fetus })
                : onTapEntries([birth.id])
            }
          />
        ))}
        <ListRow
          title={injections.length > 0 ? words.types.oxytocin : words.birth.injection}
          detail={
            injections
              .map((given) => joinParts([given.dose ?? given.name, format.clock(given.givenAt)]))
              .join('\n') || words.common.notRecorded
          }
          trailing={action(
            words.birth.injection,
            injections.length > 0 ? `+ ${USUAL_DOSE}` : words.birth.given,
            recordInjection,
            injections.length > 0,
          )}
        />
        {stage === 'third' ? (
          <ListRow
            title={words.birth.placenta}
            detail={words.common.notRecorded}
            trailing={action(words.birth.placenta, words.birth.delivered, recordPlacenta)}
          />
        ) : (
          <ListRow
            title={words.fields.placentaAt}
            detail={placentaAt === undefined ? words.birth.noTime : undefined}
            trailing={
              placentaAt !== undefined && <Text variant="value">{format.clock(placentaAt)}</Text>
            }
            onPress={() => navigate('DeliveryNotes', { caseId })}
          />
        )}
        <ListRow
          title={words.birth.totalLoss}
          detail={
            bloodLossMl === undefined ? words.common.notRecorded : format.millilitres(bloodLossMl)
          }
          trailing={action(words.types.blood_loss, words.birth.add, () => add('blood_loss'), true)}
        />
      </Card>
      <ChecksTable labour={labour} onTapEntries={onTapEntries} />
      {isActive && <BeforeBirthCard caseId={caseId} />}
      <Card isList>
        <ListRow
          icon="exam"
          title={words.entities.deliveryNotes}
          onPress={() => navigate('DeliveryNotes', { caseId })}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: { padding: space.sm, paddingTop: 0, gap: space.sm },
  action: { marginVertical: -space.xs },
});
