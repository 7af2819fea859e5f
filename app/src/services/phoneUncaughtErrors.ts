import type { UncaughtErrors } from './uncaughtErrors';

// React Native types this only for Flow, in flow/HermesInternalType.js.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

/** A handler that hangs must not keep a crashed app on screen. */
const FATAL_HANDLER_TIMEOUT_MS = 2_000;

/** Shows the error in a debug build. In a release it ends the app if the error is fatal. */
const defaultHandler = ErrorUtils.getGlobalHandler();

export const phoneUncaughtErrors: UncaughtErrors = {
  setHandler(handler) {
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      if (isFatal) {
        Promise.race([handler('fatal error', error), delay(FATAL_HANDLER_TIMEOUT_MS)]).finally(() =>
          defaultHandler(error, true),
        );
      } else {
        handler('uncaught error', error);
        defaultHandler(error, false);
      }
    });

    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled(_id, error) {
        handler('unhandled rejection', error);
        // This tracker replaces the one with which a debug build shows rejections in LogBox.
        if (__DEV__) {
          console.error(error);
        }
      },
    });
  },
};

function delay(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}
