import { useDeferredValue, type ReactNode } from 'react';

/** Lets the frame around it answer a tap at once, and draws the rest without blocking touches. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
