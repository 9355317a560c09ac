import type { Logger } from './logger';

export type BackgroundTasks = {
  /** Starts `task` without delaying the response. A failure is logged under `name`. */
  start(name: string, task: () => Promise<void>): void;
  waitUntilIdle(): Promise<void>;
};

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();

  async function runTask(name: string, task: () => Promise<void>) {
    try {
      await task();
    } catch (error) {
      logger.error({ error, task: name }, 'Background task failed');
    }
  }

  return {
    start(name, task) {
      const runningTask = runTask(name, task).finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
    },
    async waitUntilIdle() {
      await Promise.all(runningTasks);
    },
  };
}
