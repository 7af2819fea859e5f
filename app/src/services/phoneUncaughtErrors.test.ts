const defaultHandler = jest.fn();
let tracker;
ErrorUtils.setGlobalHandler(defaultHandler);
global.HermesInternal = {
  enablePromiseRejectionTracker(options) {
    tracker = options;
  },
};
const { phoneUncaughtErrors } = require('./phoneUncaughtErrors');

const error = new Error('broken');

function setHandlerThatTakes(milliseconds) {
  const handler = jest.fn(() => new Promise((resolve) => setTimeout(resolve, milliseconds)));
  phoneUncaughtErrors.setHandler(handler);
  return handler;
}

beforeEach(() => {
  jest.useFakeTimers();
  defaultHandler.mockClear();
});
afterEach(() => jest.useRealTimers());

it('keeps the app alive while a fatal error is being written', async () => {
  setHandlerThatTakes(100);

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(99);

  expect(defaultHandler).not.toHaveBeenCalled();
});

it('lets the app end once a fatal error is written', async () => {
  setHandlerThatTakes(100);

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(100);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('lets the app end after 2 s if the write hangs', async () => {
  setHandlerThatTakes(60_000);

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('does not make a fatal error of one that is not', () => {
  setHandlerThatTakes(100);

  ErrorUtils.reportError(error);

  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

it('no longer calls a handler that was replaced', () => {
  const replaced = setHandlerThatTakes(0);
  setHandlerThatTakes(0);

  ErrorUtils.reportError(error);

  expect(replaced).not.toHaveBeenCalled();
});

it('reports a rejection that Hermes finds unhandled', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const handler = setHandlerThatTakes(0);

  tracker.onUnhandled(1, error);

  expect(handler).toHaveBeenCalledWith('unhandled rejection', error);
});
