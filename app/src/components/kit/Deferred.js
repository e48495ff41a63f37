import { useDeferredValue } from 'react';

/** Mounts its children in an interruptible render, after the rest of the screen has been painted. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
