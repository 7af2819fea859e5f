/** Shown on the lock screen, so none of these may hold a name or a reading. */
export interface ReminderText {
  title: string;
  body: string;
  /** What the phone's settings call these notifications. */
  channel: string;
}

/** Without `notifications` the phone does not ring, and without `exact_alarms` it rings late. */
export type ReminderPermission = 'notifications' | 'exact_alarms';

export interface ReminderScheduler {
  /**
   * Replaces the case's reminder of that type.
   * `fireAt` is by the phone's own clock, and if it has passed rings at once. */
  schedule(caseId: string, type: string, fireAt: number, text: ReminderText): Promise<void>;
  /** Drops it if it is pending, and clears it from the tray if it has rung. */
  cancel(caseId: string, type: string): Promise<void>;
  /** Asks for permission, if the phone still lets the app ask. */
  permission(): Promise<'granted' | 'denied'>;
  missingPermissions(): Promise<ReminderPermission[]>;
  /** Opens the page of the phone's settings that grants the permission. */
  openSettings(permission: ReminderPermission): Promise<void>;
  /** Reports each tap, including one that started the app. Returns an unsubscribe function.
   */
  watchTaps(listener: (caseId: string) => void): () => void;
}
