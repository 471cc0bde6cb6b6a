import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that either system accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function startBackgroundFetch(task: () => Promise<void>): () => void {
  const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    (taskId) => task().finally(() => finishTask(taskId)),
    finishTask,
  ).catch(() => {
    // The user has turned background refresh off. The app still syncs while it is open.
  });
  return () => BackgroundFetch.stop();
}
