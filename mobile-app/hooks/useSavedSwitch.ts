import { useMutation } from '@tanstack/react-query';
import { useToast } from '../context/ToastContext';
import { messageOf } from '../services/api/client';

/** A switch that moves at once and saves each move in order, so the last one is the one that holds. */
export function useSavedSwitch(
  name: string,
  saved: boolean,
  save: (isOn: boolean) => Promise<unknown>,
): { value: boolean; onChange(isOn: boolean): void } {
  const toast = useToast();
  const { isPending, variables, mutate } = useMutation({
    mutationFn: save,
    scope: { id: name },
    onError: (error) => toast(messageOf(error)),
  });
  return { value: isPending ? variables : saved, onChange: mutate };
}
