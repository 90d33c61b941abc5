import type { ReactNode } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useAccount, useActor, useSession } from '../../context/SessionContext';
import {
  useNotificationPermission,
  usePermissionRequest,
} from '../../hooks/useNotificationPermission';
import { useSavedSwitch } from '../../hooks/useSavedSwitch';
import { ActionRow, RowCard, SwitchRow } from '../common/Rows';

export function NotificationRows(): ReactNode {
  const { links } = useDevice();
  const { api } = useSession();
  const { save } = useAccount();
  const permission = useNotificationPermission();
  const askSystem = usePermissionRequest();
  const { value: isOn, onChange } = useSavedSwitch(
    'notifications',
    useActor().profile.pushEnabled,
    async (pushEnabled) => {
      await save(api.account.editProfile({ pushEnabled }));
      if (pushEnabled) void askSystem();
    },
  );

  return (
    <RowCard>
      <SwitchRow
        icon="bell-outline"
        tone="yellow"
        title="Notifications"
        detail="Off stops emails and pop-ups, even of a cancellation. Updates still lists them"
        value={isOn}
        onChange={onChange}
      />
      {isOn && permission === 'undetermined' && (
        <ActionRow
          leadsOn
          icon="cellphone-message"
          title="Allow notifications on this phone"
          onPress={askSystem}
        />
      )}
      {isOn && permission === 'denied' && (
        <ActionRow
          leadsOn
          icon="cellphone-off"
          title="Notifications are blocked on this phone"
          detail="Emails still arrive. Open Settings to allow them."
          onPress={links.openSettings}
        />
      )}
    </RowCard>
  );
}
