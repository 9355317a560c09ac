import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundRefresh, CrashReporter } from './platform';

const TASK_NAME = 'merrynook.refresh';

// The shortest interval that either system allows. The default is 12 hours.
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundRefresh(crashReporter: CrashReporter): BackgroundRefresh {
  return {
    setTask(handler) {
      defineTask(TASK_NAME, async () => {
        try {
          await handler();
          return BackgroundTaskResult.Success;
        } catch (error) {
          crashReporter.reportError('unhandled-error', error);
          return BackgroundTaskResult.Failed;
        }
      });
    },

    registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  };
}
