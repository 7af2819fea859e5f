export interface Display {
  /** Returns a release function. The screen may sleep again once every caller has released it. */
  keepOn(): () => void;
  /** For what the phone draws itself: date and time dialogs, pickers and the keyboard on iOS. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}
