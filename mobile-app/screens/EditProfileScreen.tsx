import type { ReactNode } from 'react';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { InnerScreen } from '../components/common/Screen';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import type { ScreenProps } from '../navigation/routes';
import { keys } from '../services/cache/keys';
import { refetch } from '../services/cache/refetching';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { queryClient } = useSession();
  const toast = useToast();
  return (
    <InnerScreen title="Edit profile">
      <ProfileForm
        submitLabel="Save profile"
        onSaved={() => {
          // Which rides someone sees depends on their gender and vehicle.
          refetch(queryClient, keys.rides);
          toast('Profile saved');
          navigation.popTo('Home');
        }}
      >
        <DiscardGuard />
      </ProfileForm>
    </InnerScreen>
  );
}
