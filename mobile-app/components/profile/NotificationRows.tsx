import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useAccount, useActor, useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { messageOf } from '../../services/api/client';
import { keys } from '../../services/cache/keys';
import { ActionRow, RowCard, SwitchRow } from '../common/Rows';

export function NotificationRows(): ReactNode {
  const { notifications, links } = useDevice();
  const { api } = useSession();
  const { setUser } = useAccount();
  const { profile } = useActor();
  const toast = useToast();

  const permission = useQuery({
    queryKey: keys.device('notifications'),
    queryFn: () => notifications.permission(),
    networkMode: 'always',
  });
  const askSystem = (): void =>
    void notifications.requestPermission().then(() => permission.refetch());
  const saving = useMutation({
    mutationFn: (pushEnabled: boolean) => api.account.saveProfile({ ...profile, pushEnabled }),
    onSuccess(user, pushEnabled) {
      setUser(user);
      if (pushEnabled && permission.data === 'undetermined') askSystem();
    },
    onError: (error) => toast(messageOf(error)),
  });
  const isOn = saving.isPending ? saving.variables : profile.pushEnabled;

  return (
    <RowCard>
      <SwitchRow
        icon="bell-outline"
        tone="yellow"
        title="Notifications"
        detail="Off stops all alerts and emails about your rides, even a cancellation"
        value={isOn}
        onChange={saving.mutate}
      />
      {isOn && permission.data === 'undetermined' && (
        <ActionRow
          leadsOn
          icon="cellphone-message"
          title="Allow alerts on this phone"
          onPress={askSystem}
        />
      )}
      {isOn && permission.data === 'denied' && (
        <ActionRow
          leadsOn
          icon="cellphone-off"
          title="Alerts are blocked on this phone"
          detail="Emails still arrive. Open Settings to allow alerts."
          onPress={links.openSettings}
        />
      )}
    </RowCard>
  );
}
