import type { User } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { LargeTitle, ScreenFrame } from '../components/common/Screen';
import { PasskeyOffer } from '../components/profile/PasskeyOffer';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useDevice } from '../context/DeviceContext';
import { useAccount } from '../context/SessionContext';
import { useSignOut } from '../hooks/useSignOut';

export function ProfileSetupScreen(): ReactNode {
  const { passkeys } = useDevice();
  const { setUser } = useAccount();
  const signOut = useSignOut();
  // Home opens once the account has a profile, so the saved one waits here during the offer.
  const [saved, setSaved] = useState<User | null>(null);

  if (saved) return <PasskeyOffer onFinished={() => setUser(saved)} />;
  return (
    <ScreenFrame>
      <LargeTitle title="Set up your profile" />
      <ProfileForm submitLabel="Save and continue" onSaved={passkeys ? setSaved : setUser}>
        <Button kind="quiet" label="Use another account" onPress={signOut} />
      </ProfileForm>
    </ScreenFrame>
  );
}
