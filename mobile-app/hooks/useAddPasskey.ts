import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { outcomeIsUnknown, UNCONFIRMED } from '../services/api/client';
import { keys } from '../services/cache/keys';
import { useSubmission, type Submission } from './useSubmission';

export function useAddPasskey(onAdded?: () => void): Submission<void> {
  const device = useDevice();
  const { api, queryClient } = useSession();
  const toast = useToast();
  return useSubmission(async () => {
    const passkey = await device.passkeys?.create(await api.auth.optionsToAddPasskey());
    if (!passkey) return;
    await api.auth.addPasskey(passkey).catch(async (error: unknown) => {
      if (!outcomeIsUnknown(error)) throw error;
      const { passkeys } = await api.account.passkeys().catch(() => Promise.reject(UNCONFIRMED));
      if (!passkeys.some(({ id }) => id === passkey.id)) throw error;
    });
    await queryClient.invalidateQueries({ queryKey: keys.passkeys });
    toast('Passkey added');
    onAdded?.();
  });
}
