import { useIsFocused } from '@react-navigation/native';
import { isSameSearch, type Alert } from '@seatfolk/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { keys } from '../services/cache/keys';

export function useAlerts(): UseQueryResult<Alert[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: keys.alerts,
    queryFn: api.notices.alerts,
    subscribed: useIsFocused(),
  });
}

/** Whatever the reply, the list is read again, so it shows what the server holds. */
export function useAlertSetter(): (search: Omit<Alert, 'id'>, isOn: boolean) => Promise<unknown> {
  const { api, queryClient } = useSession();

  async function remove(search: Omit<Alert, 'id'>): Promise<void> {
    const alert = queryClient
      .getQueryData<Alert[]>(keys.alerts)
      ?.find((saved) => isSameSearch(saved, search));
    if (alert) await api.notices.removeAlert(alert.id);
  }

  return (search, isOn) =>
    (isOn ? api.notices.addAlert(search) : remove(search)).finally(() =>
      queryClient.invalidateQueries({ queryKey: keys.alerts }),
    );
}
