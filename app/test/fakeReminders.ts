import type {
  ReminderPermission,
  ReminderScheduler,
  ReminderText,
  RingOptions,
  SettingsPage,
} from '@services/reminderScheduler';

export interface FakeReminder extends RingOptions {
  caseId: string;
  type: string;
  fireAt: number;
  text: ReminderText;
}

/** Records calls in memory, and rings on demand. */
export class FakeReminders implements ReminderScheduler {
  pending: FakeReminder[] = [];
  rung: FakeReminder[] = [];
  answer: 'granted' | 'denied' = 'granted';
  timesAsked = 0;
  /** Apart from notifications, which go by `answer`. */
  missing: ReminderPermission[] = [];
  isBatterySaverInstalled = false;
  settingsOpened: SettingsPage[] = [];
  silencedCaseIds: string[] = [];
  private readonly tapListeners = new Set<(caseId: string) => void>();

  async schedule(
    caseId: string,
    type: string,
    fireAt: number,
    text: ReminderText,
    options?: RingOptions,
  ) {
    this.drop(caseId, type);
    this.pending.push({ caseId, type, fireAt, text, ...options });
  }

  async cancel(caseId: string, type: string) {
    this.drop(caseId, type);
  }

  async silence(caseId: string) {
    this.silencedCaseIds.push(caseId);
  }

  async permission() {
    this.timesAsked += 1;
    return this.answer;
  }

  async missingPermissions(): Promise<ReminderPermission[]> {
    return this.answer === 'denied' ? ['notifications', ...this.missing] : this.missing;
  }

  async hasBatterySaver() {
    return this.isBatterySaverInstalled;
  }

  async openSettings(page: SettingsPage) {
    this.settingsOpened.push(page);
  }

  watchTaps(listener: (caseId: string) => void) {
    this.tapListeners.add(listener);
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  /** Rings whatever is due by then, and gives it. */
  ringUntil(time: number): FakeReminder[] {
    const due = this.pending.filter(({ fireAt }) => fireAt <= time);
    this.pending = this.pending.filter(({ fireAt }) => fireAt > time);
    this.rung.push(...due);
    return due;
  }

  tap(caseId: string): void {
    this.tapListeners.forEach((listener) => listener(caseId));
  }

  private drop(caseId: string, type: string): void {
    this.pending = this.pending.filter((old) => old.caseId !== caseId || old.type !== type);
  }
}
