import type { SignIn, User } from '@seatfolk/core';
import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { keys } from '../services/cache/keys';
import { persistenceIn } from '../services/cache/queryClient';
import { refetch } from '../services/cache/refetching';
import { STORAGE_KEYS } from '../services/personalStorage';
import { openSession, type Ending, type Session } from '../services/session';
import { useDevice } from './DeviceContext';
import { AccountContext, SessionContext, type Account } from './SessionContext';
import { useToast } from './ToastContext';

function useLiveUpdates({ connection, realtime }: Session, onOpenRide: Props['onOpenRide']): void {
  const { notifications } = useDevice();
  const toast = useToast();

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      realtime.reconnectNow();
      if (!onlineManager.isOnline()) connection.probe();
    });
    const stops = [
      () => appState.remove(),
      connection.start(),
      onlineManager.subscribe((isOnline) => isOnline && realtime.reconnectNow()),
      realtime.start((notice) => {
        toast({
          title: notice.title,
          message: notice.body,
          onPress: () => onOpenRide(notice.rideId),
        });
        if (AppState.currentState !== 'active') void notifications.show(notice);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [connection, realtime, notifications, toast, onOpenRide]);
}

function useFreshAccount({ api, queryClient, storage }: Session, stored: User): Account {
  const { data: user } = useQuery(
    {
      queryKey: keys.user,
      queryFn: api.account.read,
      initialData: stored,
    },
    queryClient,
  );

  useEffect(() => void storage.setItem(STORAGE_KEYS.user, JSON.stringify(user)), [storage, user]);
  useEffect(() => {
    // If this fails, the next start tries again.
    api.account.registerPushDevice(`${Platform.OS}-${stored.id}`).catch(() => {});
  }, [api, stored.id]);

  return {
    user,
    async save(request) {
      const saved = await request.catch((error: unknown) => {
        refetch(queryClient, keys.user);
        return Promise.reject(error);
      });
      await queryClient.cancelQueries({ queryKey: keys.user });
      queryClient.setQueryData(keys.user, saved);
    },
  };
}

interface Props {
  signIn: SignIn;
  onEnded(ending: Ending): void;
  onOpenRide(rideId: string): void;
  children: ReactNode;
}

export function SessionProvider({ signIn, onEnded, onOpenRide, children }: Props): ReactNode {
  const device = useDevice();
  const [session] = useState(() => openSession(device, signIn, onEnded));
  const [persistence] = useState(() => persistenceIn(session.storage));
  const account = useFreshAccount(session, signIn.user);
  useLiveUpdates(session, onOpenRide);
  useEffect(() => () => session.queryClient.clear(), [session]);

  return (
    <PersistQueryClientProvider client={session.queryClient} persistOptions={persistence}>
      <SessionContext value={session}>
        <AccountContext value={account}>{children}</AccountContext>
      </SessionContext>
    </PersistQueryClientProvider>
  );
}
