import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { Background } from './background';
import { handleReminderEvents } from './reminderEvents';

/** The shortest that either system allows. */
const FETCH_INTERVAL_MINUTES = 15;

/** The job waits for a network, and outlives both the app and a restart of the phone. */
const ANDROID_JOB = {
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const phoneBackground: Background = {
  async register(task) {
    async function runJob(taskId: string): Promise<void> {
      try {
        await task();
      } finally {
        BackgroundFetch.finish(taskId);
      }
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
      if (timeout) {
        BackgroundFetch.finish(taskId);
      } else {
        await runJob(taskId);
      }
    });
    // iOS would hold a one-off job until the phone lies idle, so it gains nothing there.
    if (Platform.OS === 'android') {
      scheduleJobOnLeaving();
    }
    await Promise.all([
      handleReminderEvents(task),
      BackgroundFetch.configure(
        { ...ANDROID_JOB, minimumFetchInterval: FETCH_INTERVAL_MINUTES },
        runJob,
        (taskId) => BackgroundFetch.finish(taskId),
      ),
    ]);
  },
};

/** What she entered with no signal then goes when the signal returns, not at the next interval. */
function scheduleJobOnLeaving(): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      BackgroundFetch.scheduleTask({ ...ANDROID_JOB, taskId: 'after-leaving', delay: 0 });
    }
  });
}
