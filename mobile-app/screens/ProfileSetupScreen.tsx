import type { ReactNode } from 'react';
import { Button } from '../components/common/Button';
import { LargeTitle, ScreenFrame } from '../components/common/Screen';
import { PasskeyOffer } from '../components/profile/PasskeyOffer';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useAccount, useSession } from '../context/SessionContext';

export function ProfileSetupScreen({ onFinished }: { onFinished(): void }): ReactNode {
  const { signOut } = useSession();
  if (useAccount().user.profile) return <PasskeyOffer onFinished={onFinished} />;
  return (
    <ScreenFrame>
      <LargeTitle title="Set up your profile" />
      <ProfileForm submitLabel="Save and continue">
        <Button kind="quiet" label="Use another account" onPress={signOut} />
      </ProfileForm>
    </ScreenFrame>
  );
}
