import type {
  UncaughtErrorHandler,
  UncaughtErrorKind,
  UncaughtErrors,
} from '@services/uncaughtErrors';

export class FakeUncaughtErrors implements UncaughtErrors {
  private handler?: UncaughtErrorHandler;

  setHandler(handler: UncaughtErrorHandler) {
    this.handler = handler;
  }

  async raise(kind: UncaughtErrorKind, error: unknown): Promise<void> {
    await this.handler?.(kind, error);
  }
}
