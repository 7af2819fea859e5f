import type { Language } from '@i18n/locale';

/** What the reminders of every workplace on the phone go by. */
export interface ReminderSettings {
  /** The facilities whose labours ring. Undefined until start-up has read who is signed in. */
  facilityIds?: string[];
  language: Language;
  /** A sheet is open. */
  isEntering: boolean;
  copiedCaseId?: string;
  onFailure(error: unknown): void;
}
