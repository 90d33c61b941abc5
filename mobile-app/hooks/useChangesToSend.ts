import { useRef } from 'react';

/**
 * Gives the function that picks what an edit has to send: the changed fields, and any that an
 * earlier attempt sent. That one may have been saved unheard, so going back is a change too.
 */
export function useChangesToSend<T extends object>(): (
  wanted: T,
  changes: Partial<T>,
) => Partial<T> {
  const sent = useRef(new Set<string>());
  return (wanted, changes) => {
    for (const field of Object.keys(changes)) sent.current.add(field);
    return Object.fromEntries(
      Object.entries(wanted).filter(([field]) => sent.current.has(field)),
    ) as Partial<T>;
  };
}
