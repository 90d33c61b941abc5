import { monthOf, plural, type Person } from '@seatfolk/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useActor, useSession } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { keys } from '../../services/cache/keys';
import { Avatar } from '../common/Avatar';
import { Hint } from '../common/Field';
import { Text } from '../common/Text';

/** Someone's initials and name, over any lines about them. */
export function Identity({ person, children }: { person: Person; children: ReactNode }): ReactNode {
  const isYou = useActor().id === person.userId;
  return (
    <View style={layout.row}>
      <Avatar name={person.name} isYou={isYou} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={2}>
          {isYou ? 'You' : person.name}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function IdentityWithRecord({
  person,
  rideId,
}: {
  person: Person;
  rideId: string;
}): ReactNode {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: keys.trackRecord(person.userId),
    queryFn: () => api.people.trackRecord(rideId, person.userId),
  });
  const since = data && `${monthOf(Date.parse(data.since))} ${data.since.slice(0, 4)}`;
  return (
    <Identity person={person}>
      <Hint>
        {data ? `On Seatfolk since ${since} · ${plural(data.completedRides, 'ride')}` : '…'}
      </Hint>
    </Identity>
  );
}
