import {
  babiesOf,
  BABY_CARE_FIELDS,
  outcomeOfCare,
  type AuditEntry,
  type Birth,
  type Entity,
  type RecordOf,
} from '@lahira/domain';
import { BABY_ENDING_FIELDS, describeBabyEnding, nameOfBaby } from '@text/describeBirth';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from '../documentData';
import { eventAt, type TimedEvent } from './timedEvent';

export type KnownWrite = Pick<AuditEntry, 'entity' | 'id' | 'fields' | 'userId' | 'editedAt'>;

/** Several midwives fill in one form, so only the write that set a time tells who recorded it. */
export function fieldEventsOf<E extends Entity>(
  entity: E,
  record: RecordOf[E] | undefined,
  writes: KnownWrite[],
) {
  const ownWrites = writes.filter((write) => write.entity === entity && write.id === record?.id);

  return (name: keyof RecordOf[E] & string, text: string): TimedEvent[] => {
    const time = record?.[name];
    if (typeof time !== 'string') {
      return [];
    }
    const names = name === 'decidedAt' ? [name, 'suggestedDecidedAt'] : [name];
    const write = ownWrites.find(({ fields }) => names.some((each) => fields[each] === time));
    return eventAt(time, text, write && { recordedBy: write.userId, createdAt: write.editedAt });
  };
}

function babyEvents(
  baby: Birth,
  { labour, locale }: DocumentData,
  writes: KnownWrite[],
): TimedEvent[] {
  const { words } = locale;
  const ofBaby = fieldEventsOf('birth', baby, writes);
  const name = nameOfBaby(labour.case, baby.fetus, words);
  return [
    ...BABY_CARE_FIELDS.flatMap((care) => ofBaby(care, joinParts([name, words.fields[care]]))),
    ...BABY_ENDING_FIELDS.flatMap((field) =>
      ofBaby(field, describeBabyEnding(field, baby, labour.case, words)),
    ),
  ];
}

export function formEvents(documentData: DocumentData, writes: KnownWrite[]): TimedEvent[] {
  const { labour, locale } = documentData;
  const {
    fields,
    grid,
    baby: { died, mother },
  } = locale.words;
  const { referral } = labour;
  const outcome = outcomeOfCare(labour);
  const ofNotes = fieldEventsOf('deliveryNotes', labour.deliveryNotes, writes);
  const ofReferral = fieldEventsOf('referral', referral, writes);
  const ofOutcome = fieldEventsOf('outcome', outcome, writes);
  return [
    ...ofNotes('placentaAt', fields.placentaAt),
    ...ofReferral('decidedAt', joinParts([grid.referralDecided, referral?.referralReason])),
    ...ofReferral('leftAt', joinParts([grid.referralLeft, referral?.destination])),
    ...babiesOf(labour).flatMap((baby) => babyEvents(baby, documentData, writes)),
    ...ofOutcome('diedAt', joinParts([died(mother), outcome?.deathCause])),
  ];
}
