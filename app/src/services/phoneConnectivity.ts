import NetInfo from '@react-native-community/netinfo';
import { isServerFailure } from '@utils/isServerFailure';
import type { Connectivity } from './connectivity';

const PROBE_WHILE_ONLINE_MS = 5 * 60_000;
const PROBE_WHILE_OFFLINE_MS = 15_000;

/** Online means that our own server answers. Losing the network is known at once, with no probe. */
export function createPhoneConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    // A server that answers with a failure is not "Offline".
    reachabilityTest: async ({ status }) => status === 200 || isServerFailure(status),
    reachabilityLongTimeout: PROBE_WHILE_ONLINE_MS,
    reachabilityShortTimeout: PROBE_WHILE_OFFLINE_MS,
  });

  return {
    watch(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isInternetReachable: isOnline }) => {
        // It is null or undefined while the first probe on a network is under way.
        if (typeof isOnline === 'boolean' && isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
