import { useRef } from 'react';

/** Returns a function that runs `task` unless an earlier one is pending, as in a double tap. */
export function useExclusiveTask(): (task: () => Promise<unknown>) => void {
  const isPendingRef = useRef(false);

  return function runExclusively(task) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    void task().finally(() => {
      isPendingRef.current = false;
    });
  };
}
