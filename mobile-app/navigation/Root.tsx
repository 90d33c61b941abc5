import type { SignIn } from '@seatfolk/core';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDevice } from '../context/DeviceContext';
import { EntranceContext, type Entrance } from '../context/SessionContext';
import { SessionProvider } from '../context/SessionProvider';
import { useToast } from '../context/ToastContext';
import { useRideLink } from '../hooks/useRideLink';
import { createApi } from '../services/api';
import { loadSignIn, saveSignIn } from '../services/personalStorage';
import { SignedInStack, SignInStack } from './Stacks';

/** Chooses between the way in and the app itself. */
export function Root(): ReactNode {
  const device = useDevice();
  const toast = useToast();
  const link = useRideLink();
  const [signIn, setSignIn] = useState<SignIn | null | 'loading'>('loading');

  useEffect(() => {
    void loadSignIn(device)
      .catch(() => null)
      .then(setSignIn)
      .then(device.hideSplash);
  }, [device]);

  const entrance = useMemo<Entrance>(
    () => ({
      auth: createApi({ baseUrl: device.apiUrl }).auth,
      enter: (granted) => saveSignIn(device, granted).then(() => setSignIn(granted)),
    }),
    [device],
  );

  function leave(byServer: boolean): void {
    setSignIn(null);
    if (byServer) toast('You have been signed out.');
  }

  if (signIn === 'loading') return null;
  return signIn ? (
    <SessionProvider key={signIn.token} signIn={signIn} onEnded={leave}>
      <SignedInStack link={link} />
    </SessionProvider>
  ) : (
    <EntranceContext value={entrance}>
      <SignInStack />
    </EntranceContext>
  );
}
