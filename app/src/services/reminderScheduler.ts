/** Shown on the lock screen, so none of these may hold a name or a reading. */
export interface ReminderText {
  title: string;
  body: string;
  /** What the phone's settings call these notifications. */
  channel: string;
}

export interface RingOptions {
  /** It lights the screen and sounds until it is answered. */
  isUrgent?: boolean;
  /** It rings `REPEAT_COUNT` more times unless it is answered. Each is a pending notification. */
  repeats?: boolean;
}

export const REPEAT_COUNT = 3;

/** The phone does not ring without the first two, and may ring late without the others. */
export type ReminderPermission = 'notifications' | 'channels' | 'exact_alarms' | 'background';

export type SettingsPage = ReminderPermission | 'battery_saver';

export interface ReminderScheduler {
  /**
   * Replaces the case's reminder of that type.
   * `fireAt` is by the phone's own clock, and if it has passed rings at once.
   */
  schedule(
    caseId: string,
    type: string,
    fireAt: number,
    text: ReminderText,
    options?: RingOptions,
  ): Promise<void>;
  /** Drops it if it is pending, and clears it from the tray if it has rung. */
  cancel(caseId: string, type: string): Promise<void>;
  /** Cancels the case's reminders that have begun to ring, and leaves its later ones. */
  silence(caseId: string): Promise<void>;
  /** Asks for permission, if the phone still lets the app ask. */
  permission(): Promise<'granted' | 'denied'>;
  missingPermissions(): Promise<ReminderPermission[]>;
  /** Whether the maker adds a battery saver of its own. No app can read how that is set. */
  hasBatterySaver(): Promise<boolean>;
  openSettings(page: SettingsPage): Promise<void>;
  /** Reports each tap, including one that started the app. Returns an unsubscribe function. */
  watchTaps(listener: (caseId: string) => void): () => void;
}
