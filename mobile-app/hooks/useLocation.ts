import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useIsFrozen } from '../context/FreezeContext';
import { useSession } from '../context/SessionContext';
import type { Position } from '../device/types';
import { keys } from '../services/cache/keys';

const POSITION = keys.device('position');

/** Where the device is, if that is allowed already. It never asks for anything. */
export function useKnownPosition(): Position | null {
  const { location } = useDevice();
  const { data } = useQuery({
    queryKey: POSITION,
    queryFn: () => location.current({ mayAsk: false }),
    networkMode: 'always',
    staleTime: 60_000,
  });
  return data ?? null;
}

interface Locator {
  locate(): void;
  isLocating: boolean;
  /** Why the last attempt gave no position. */
  problem: string | null;
}

/** Finds the device on request. Once the person has moved on, a late position is not acted on. */
export function useLocator(advice: string, onLocated?: (position: Position) => void): Locator {
  const { location } = useDevice();
  const { queryClient } = useSession();
  const isFrozen = useIsFrozen();
  const { mutate, reset, isPending, isError, data } = useMutation({
    mutationFn: () => location.current({ mayAsk: true }),
    onSuccess: (position) => queryClient.setQueryData(POSITION, position),
  });
  useFocusEffect(useCallback(() => reset, [reset]));
  useEffect(() => {
    if (isFrozen) reset();
  }, [isFrozen, reset]);

  const cause = isError ? 'We could not find your location.' : 'Location permission is off.';
  return {
    locate: () => mutate(undefined, { onSuccess: (position) => position && onLocated?.(position) }),
    isLocating: isPending,
    problem: isError || data === null ? `${cause} ${advice}` : null,
  };
}
