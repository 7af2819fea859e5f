export interface ClockSetting {
  /** Milliseconds ahead of the real time. */
  ahead: number;
  /** Makes it stand still at this time instead. */
  stoppedAt?: number;
}

export function settableClock(
  setting: ClockSetting = { ahead: 0 },
): ClockSetting & { now(): number } {
  const clock = { ...setting, now: (): number => clock.stoppedAt ?? Date.now() + clock.ahead };
  return clock;
}
