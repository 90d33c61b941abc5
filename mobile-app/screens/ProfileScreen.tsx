import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../components/common/Avatar';
import { Hint } from '../components/common/Field';
import { ActionRow, RowCard } from '../components/common/Rows';
import { Body, TabScreen } from '../components/common/Screen';
import { SiteLinks } from '../components/common/SiteLinks';
import { TagRow, type Tag } from '../components/common/Tag';
import { Text } from '../components/common/Text';
import { NotificationRows } from '../components/profile/NotificationRows';
import { useAccount, useActor, useSession } from '../context/SessionContext';
import { layout } from '../design-system/layout';
import { useStack } from '../navigation/routes';

function IdentityCard(): ReactNode {
  const { email } = useAccount().user;
  const { name, phone, vehicle } = useActor().profile;
  const tags: Tag[] = vehicle
    ? [
        { label: 'Driver', tone: 'green' },
        { label: vehicle.make },
        { label: vehicle.plate },
        { label: `${vehicle.seats} seats` },
      ]
    : [{ label: 'Passenger', tone: 'accent' }];
  return (
    <View style={[layout.card, layout.stack]}>
      <View style={layout.row}>
        <Avatar isYou name={name} size={56} />
        <View style={layout.fill}>
          <Text variant="heading">{name}</Text>
          <Hint>{email}</Hint>
          <Hint>{phone}</Hint>
        </View>
      </View>
      <TagRow tags={tags} />
    </View>
  );
}

export function ProfileScreen(): ReactNode {
  const { navigate } = useStack();
  const { signOut } = useSession();
  return (
    <TabScreen title="Profile">
      <Body>
        <IdentityCard />
        <RowCard>
          <ActionRow
            leadsOn
            icon="account-edit-outline"
            title="Edit profile"
            onPress={() => navigate('EditProfile')}
          />
          <ActionRow
            leadsOn
            icon="bell-ring-outline"
            tone="yellow"
            title="Ride alerts"
            onPress={() => navigate('Alerts')}
          />
          <ActionRow
            leadsOn
            icon="cancel"
            tone="textSoft"
            title="Blocked people"
            onPress={() => navigate('Blocked')}
          />
          <ActionRow
            leadsOn
            icon="fingerprint"
            tone="green"
            title="Passkeys"
            onPress={() => navigate('Passkeys')}
          />
          <ActionRow
            leadsOn
            icon="map-outline"
            title="Place data credits"
            onPress={() => navigate('Credits')}
          />
        </RowCard>
        <NotificationRows />
        <RowCard>
          <ActionRow icon="logout" tone="textSoft" title="Sign out" onPress={signOut} />
          <ActionRow
            leadsOn
            icon="trash-can-outline"
            tone="red"
            title="Delete my account and data"
            onPress={() => navigate('DeleteAccount')}
          />
        </RowCard>
        <SiteLinks />
      </Body>
    </TabScreen>
  );
}
