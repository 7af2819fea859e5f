export interface Background {
  /** Runs the task whenever the system wakes the app, with or without a screen. Call it once. */
  register(task: () => Promise<void>): Promise<void>;
}
