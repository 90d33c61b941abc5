import { useEffect, useState } from 'react';
import { clockOffset, serverNow } from '../services/clock';

/** The server's time, for screens whose buttons and words change as it passes. */
export function useNow(tickMs = 10_000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, tickMs);
    const unsubscribe = clockOffset.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [tickMs]);
  return now;
}
