import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { useActor, useSession } from '../context/SessionContext';
import type { Permission } from '../device/types';
import { keys } from '../services/cache/keys';
import { STORAGE_KEYS } from '../services/personalStorage';

const PERMISSION = keys.device('notifications');

export function useNotificationPermission(): Permission | undefined {
  const { notifications } = useDevice();
  return useQuery({
    queryKey: PERMISSION,
    queryFn: () => notifications.permission(),
    networkMode: 'always',
  }).data;
}

export function usePermissionRequest(): () => Promise<void> {
  const { notifications } = useDevice();
  const { queryClient, storage } = useSession();
  return async () => {
    if ((await notifications.permission()) !== 'undetermined') return;
    await storage.setItem(STORAGE_KEYS.askedToNotify, 'true');
    queryClient.setQueryData(PERMISSION, await notifications.requestPermission());
  };
}

/** For when a first ride gives the person a reason to allow notifications. It asks once. */
export function useFirstRidePrompt(): () => void {
  const { storage } = useSession();
  const { pushEnabled } = useActor().profile;
  const ask = usePermissionRequest();
  return async () => {
    if (pushEnabled && !(await storage.getItem(STORAGE_KEYS.askedToNotify))) await ask();
  };
}
