import type { Assessment, Facility, Labour, Member } from '@lahira/domain';
import type { Locale } from '@i18n/locale';

export type Signatory = Pick<Member, 'name' | 'regNumber'>;

/** Everything that a document about one case is written from. */
export interface DocumentData {
  labour: Labour;
  assessment: Assessment;
  facility: Pick<Facility, 'name' | 'address' | 'phone'>;
  /** Who is writing it. */
  midwife: Signatory;
  findMember(userId: string): Signatory | undefined;
  nameOf(userId: string): string;
  locale: Locale;
  now: number;
}
