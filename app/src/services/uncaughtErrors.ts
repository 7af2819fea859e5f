export type UncaughtErrorKind = 'fatal error' | 'uncaught error' | 'unhandled rejection';

export type UncaughtErrorHandler = (kind: UncaughtErrorKind, error: unknown) => Promise<void>;

export interface UncaughtErrors {
  /** Replaces the previous handler. A fatal error ends the app after the handler has finished. */
  setHandler(handler: UncaughtErrorHandler): void;
}
