import type { BackButton } from './backButton';
import type { Background } from './background';
import type { Connectivity } from './connectivity';
import type { Databases } from './database';
import type { DateTimePicker } from './dateTimePicker';
import type { Display } from './display';
import type { Files, PdfPrinter, Sharing } from './documents';
import type { Feedback } from './feedback';
import type { Keystore } from './keystore';
import type { KeyValueStore } from './keyValueStore';
import type { ReminderScheduler } from './reminderScheduler';
import type { UncaughtErrors } from './uncaughtErrors';

/** Everything that the app needs from the phone. Its entry point hands these in. */
export interface DeviceServices {
  apiUrl: string;
  /** Epoch milliseconds. */
  now(): number;
  /** Milliseconds since the phone was switched on, sleep included. Setting the clock leaves it. */
  uptime(): number;
  databases: Databases;
  /** For tokens and PINs. */
  keystore: Keystore;
  /** For preferences, the sync cursor and the error log. */
  settings: KeyValueStore;
  connectivity: Connectivity;
  reminders: ReminderScheduler;
  background: Background;
  pdf: PdfPrinter;
  files: Files;
  sharing: Sharing;
  backButton: BackButton;
  display: Display;
  feedback: Feedback;
  uncaughtErrors: UncaughtErrors;
  DateTimePicker: DateTimePicker;
}
