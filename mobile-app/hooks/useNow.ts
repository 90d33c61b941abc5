import { useEffect, useState } from 'react';

/** The time, for screens whose buttons and words change as it passes. */
export function useNow(tickMs = 10_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}
