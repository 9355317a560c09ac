import { useDeferredValue, type ReactNode } from 'react';

type DeferredProps = { children: ReactNode };

/** Mounts `children` in a low-priority render, so that content below the fold delays no opening. */
export function Deferred({ children }: DeferredProps) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
