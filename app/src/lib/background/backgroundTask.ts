import { BackgroundFetchResult, registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';
import { runBackgroundRound } from './backgroundRound';

// The one file that knows expo-background-fetch, which Expo is replacing with expo-background-task.
const TASK = 'background-round';
/** A minimum, which iOS often exceeds. Nothing depends on it: opening the app catches up. */
const INTERVAL_SECONDS = 15 * 60;

// The system looks the task up as soon as the bundle has loaded, so the app's entry file imports this one.
defineTask(TASK, () =>
  runBackgroundRound().then(
    (ran) => (ran ? BackgroundFetchResult.NewData : BackgroundFetchResult.NoData),
    () => BackgroundFetchResult.Failed,
  ),
);

export const scheduleBackgroundRounds = (): Promise<void> =>
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_SECONDS, stopOnTerminate: false, startOnBoot: true });
