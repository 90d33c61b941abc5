import { isSameSearch } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useAlerts, useAlertSetter } from '../../hooks/useAlerts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedSwitch } from '../../hooks/useSavedSwitch';
import type { Search } from '../../navigation/routes';
import { SwitchRow } from '../common/Rows';

export function AlertSwitch({ search }: { search: Search }): ReactNode {
  const isOnline = useIsOnline();
  const setAlert = useAlertSetter();
  const isSaved = useAlerts().data?.some((alert) => isSameSearch(alert, search)) ?? false;
  const state = useSavedSwitch('alert', isSaved, (isOn) => setAlert(search, isOn));
  return (
    <SwitchRow
      icon="bell-ring-outline"
      tone="yellow"
      title="Tell me about new rides"
      detail="Saves this trip on our server until it leaves"
      disabled={!isOnline}
      {...state}
    />
  );
}
