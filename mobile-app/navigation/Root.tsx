import type { SignIn } from '@seatfolk/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../context/DeviceContext';
import { EntranceContext, type Entrance } from '../context/SessionContext';
import { SessionProvider } from '../context/SessionProvider';
import { useToast } from '../context/ToastContext';
import { useRideLink } from '../hooks/useRideLink';
import { createApi } from '../services/api';
import { loadSignIn, saveSignIn } from '../services/personalStorage';
import { resumeRevoking } from '../services/revocations';
import type { Ending } from '../services/session';
import { SignedInStack, SignInStack } from './Stacks';

const FAREWELLS: Record<Ending, string | null> = {
  signedOut: null,
  endedByServer: 'You have been signed out.',
  deleted: 'Your account and data were deleted',
};

/** Chooses between the way in and the app itself. */
export function Root(): ReactNode {
  const device = useDevice();
  const toast = useToast();
  const [linkedRideId, setLinkedRideId] = useRideLink();
  const [signIn, setSignIn] = useState<SignIn | null | 'loading'>('loading');

  useEffect(() => {
    void loadSignIn(device)
      .catch(() => null)
      .then(setSignIn)
      .then(device.hideSplash);
    void resumeRevoking(device);
  }, [device]);

  const entrance: Entrance = {
    auth: createApi({ baseUrl: device.apiUrl }).auth,
    enter: (granted) => saveSignIn(device, granted).then(() => setSignIn(granted)),
  };

  function leave(ending: Ending): void {
    setSignIn(null);
    toast(FAREWELLS[ending]);
  }

  if (signIn === 'loading') return null;
  return signIn ? (
    <SessionProvider
      key={signIn.token}
      signIn={signIn}
      onEnded={leave}
      onOpenRide={setLinkedRideId}
    >
      <SignedInStack linkedRideId={linkedRideId} onLinkOpened={() => setLinkedRideId(null)} />
    </SessionProvider>
  ) : (
    <EntranceContext value={entrance}>
      <SignInStack />
    </EntranceContext>
  );
}
