import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { keys } from '../services/cache/keys';

export function useAddPasskey(onAdded?: () => void): UseMutationResult<void, Error, void> {
  const { passkeys } = useDevice();
  const { api, queryClient } = useSession();
  const toast = useToast();
  return useMutation({
    async mutationFn() {
      if (!passkeys || !(await api.auth.addPasskey(passkeys))) return;
      await queryClient.invalidateQueries({ queryKey: keys.passkeys });
      toast('Passkey added');
      onAdded?.();
    },
  });
}
