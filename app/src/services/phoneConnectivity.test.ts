import { DeviceEventEmitter, NativeModules } from 'react-native';

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => WIFI,
};
const { createPhoneConnectivity } = require('./phoneConnectivity');

jest.useFakeTimers();
const probe = jest.spyOn(global, 'fetch');

beforeEach(() => {
  jest.clearAllTimers();
  probe.mockReset().mockResolvedValue({ status: 200 });
});

async function watchStates() {
  const states = [];
  createPhoneConnectivity('https://lahira.test').watch((isOnline) => states.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return states;
}

async function switchTo(network) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);
  await jest.advanceTimersByTimeAsync(0);
}

it('probes our own server and no other', async () => {
  await watchStates();

  const addresses = new Set(probe.mock.calls.map(([address]) => address));
  expect([...addresses]).toEqual(['https://lahira.test/health']);
});

it('starts as online, with no offline moment, when the server answers', async () => {
  expect(await watchStates()).toEqual([true]);
});

it('is offline on a network that does not reach the server', async () => {
  probe.mockRejectedValue(new TypeError('Network request failed'));

  expect(await watchStates()).toEqual([false]);
});

it.each([500, 502, 503])('is online when the server answers %i', async (status) => {
  probe.mockResolvedValue({ status });

  expect(await watchStates()).toEqual([true]);
});

it('reports the network going and coming back', async () => {
  const states = await watchStates();

  await switchTo(NO_NETWORK);
  await switchTo(WIFI);

  expect(states).toEqual([true, false, true]);
});

it('leaves the server alone for minutes once it has answered', async () => {
  await watchStates();
  probe.mockClear();

  await jest.advanceTimersByTimeAsync(4 * 60_000);

  expect(probe).not.toHaveBeenCalled();
});
