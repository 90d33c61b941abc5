import type { Point } from '@seatfolk/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { keys } from '../services/cache/keys';

const POSITION = keys.device('position');

/** Where the device is, if that is allowed already. It never asks for permission. */
export function useKnownPosition(): Point | null {
  const { location } = useDevice();
  const { data } = useQuery({
    queryKey: POSITION,
    queryFn: async () => ((await location.permission()) === 'granted' ? location.current() : null),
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

/** Finds the device on request, asking for permission if need be. */
export function useLocator(advice: string, onLocated?: (point: Point) => void): Locator {
  const { location } = useDevice();
  const { queryClient } = useSession();
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: () => location.current(),
    onSuccess: (point) => queryClient.setQueryData(POSITION, point),
  });
  const cause = isError ? 'We could not find your location.' : 'Location permission is off.';
  return {
    locate: () => mutate(undefined, { onSuccess: (point) => point && onLocated?.(point) }),
    isLocating: isPending,
    problem: isError || data === null ? `${cause} ${advice}` : null,
  };
}
