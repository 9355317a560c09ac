const IDLE_TASK_DELAY_MS = 400;

/** Runs `task` after the next frame, so that the change which caused it is painted first. */
export function runAfterPaint(task: () => void): void {
  requestAnimationFrame(() => setTimeout(task));
}

/** Runs one of `tasks` at a time, each when the thread is idle. Returns a function that cancels. */
export function runWhenIdle(...tasks: (() => unknown)[]): () => void {
  let isCancelled = false;

  function scheduleTask(index: number) {
    setTimeout(() => requestIdleCallback(() => runTask(index)), IDLE_TASK_DELAY_MS);
  }

  function runTask(index: number) {
    if (isCancelled) return;
    tasks[index]?.();
    if (index + 1 < tasks.length) scheduleTask(index + 1);
  }

  scheduleTask(0);
  return () => {
    isCancelled = true;
  };
}
