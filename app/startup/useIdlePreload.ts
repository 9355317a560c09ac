import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { activateToastHost } from '@/components/ui/overlay/ToastHost';
import { parseOperation } from '@/domain/operations';
import { useServices } from '@/hooks/useServices';

const TASK_INTERVAL_MS = 400;

/** Runs one of `tasks` at a time, each when the thread is idle. Returns a function that cancels. */
function runWhenIdle(tasks: (() => unknown)[]): () => void {
  let isCancelled = false;

  function scheduleTask(index: number) {
    setTimeout(() => requestIdleCallback(() => runTask(index)), TASK_INTERVAL_MS);
  }

  function runTask(index: number) {
    const task = tasks[index];
    if (isCancelled || !task) return;
    task();
    scheduleTask(index + 1);
  }

  scheduleTask(0);
  return () => {
    isCancelled = true;
  };
}

/** Start-up evaluates only what the Planner shows. This loads what the first taps will need. */
export function useIdlePreload(navigation: BottomTabBarProps['navigation']): void {
  const { catalog } = useServices();
  useEffect(
    () =>
      runWhenIdle([
        // Parsing any operation builds the schemas of all of them.
        () => parseOperation({ type: 'updateFamily', input: {} }),
        catalog.getBuiltInIdeas,
        activateToastHost,
        ...['Ideas', 'Album', 'Make'].map((tabName) => () => navigation.preload(tabName)),
      ]),
    [catalog, navigation],
  );
}
