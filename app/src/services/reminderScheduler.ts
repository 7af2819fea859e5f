/** The app owns every word. None of these names a woman or gives a value. */
export interface ReminderText {
  title: string;
  body: string;
  /** What the phone's settings call these notifications. */
  channel: string;
}

/** Why the phone would not ring, or would ring late. */
export type ReminderPermission = 'permission' | 'exact_alarms';

export interface ReminderScheduler {
  /** Replaces the case's reminder of that type. A time that has passed rings at once. */
  schedule(caseId: string, type: string, fireAt: number, text: ReminderText): Promise<void>;
  /** Drops it if it is pending, and clears it from the tray if it has rung. */
  cancel(caseId: string, type: string): Promise<void>;
  /** Asks for permission, if the phone still lets the app ask. */
  permission(): Promise<'granted' | 'denied'>;
  missingPermissions(): Promise<ReminderPermission[]>;
  /** Opens the page of the phone's settings where she can lift the obstacle. */
  openSettings(permission: ReminderPermission): Promise<void>;
  /** Reports each tapped reminder, also the one that started the app. Returns how to stop. */
  watchTaps(listener: (caseId: string) => void): () => void;
}
