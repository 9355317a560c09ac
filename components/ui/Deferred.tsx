import { useDeferredValue, type ReactNode } from 'react';

type DeferredProps = {
  /** Shown until `children` have mounted. */
  fallback?: ReactNode;
  children: ReactNode;
};

/** Mounts `children` in a low-priority render, so that content below the fold delays no opening. */
export function Deferred({ fallback = null, children }: DeferredProps) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : fallback;
}
