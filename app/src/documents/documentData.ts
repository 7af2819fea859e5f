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
  /** Who signs the partograph: the member who attended the birth, or else the midwife. */
  attendant: Signatory;
  nameOf(userId: string): string;
  locale: Locale;
  now: number;
}
