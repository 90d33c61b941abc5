import type { Point } from '@seatfolk/core';
import { useEffect, useState } from 'react';
import { usePlaceService } from '../../context/DeviceContext';
import type { Suggestion } from '../../services/places/types';

/** Null until something is typed and answered. The last answer stays until the next arrives. */
export function useSuggestions(
  typed: string,
  near: Point | null,
): Suggestion[] | 'unavailable' | null {
  const placeService = usePlaceService();
  const [answer, setAnswer] = useState<Suggestion[] | 'unavailable' | null>(null);
  const text = typed.trim();

  useEffect(() => {
    let isLatest = true;
    const asking = text ? placeService.suggest(text, near) : Promise.resolve(null);
    void asking.catch(() => 'unavailable' as const).then((result) => isLatest && setAnswer(result));
    return () => void (isLatest = false);
  }, [placeService, text, near]);

  return answer;
}
