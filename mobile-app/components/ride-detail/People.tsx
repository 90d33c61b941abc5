import type { Contact, Ride } from '@seatfolk/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActor } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { space } from '../../design-system/tokens';
import { Avatar } from '../common/Avatar';
import { Hint, SectionLabel } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ContactButtons } from './ContactButtons';
import type { Intent } from './intents';

interface Person {
  userId: string;
  name: string;
  detail: string;
  contact?: Contact | null;
}

interface Props {
  /** Given when the viewer may remove people. */
  onRemove?(intent: Intent): void;
}

function PersonRow({
  person: { userId, name, detail, contact },
  onRemove,
}: Props & { person: Person }): ReactNode {
  const isYou = useActor().id === userId;
  return (
    <View style={styles.person}>
      <View style={[layout.row, styles.identity]}>
        <Avatar name={name} isYou={isYou} />
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={2}>
            {isYou ? 'You' : name}
          </Text>
          <Hint>{detail}</Hint>
        </View>
      </View>
      {!isYou && (
        <View style={layout.tightRow}>
          {contact && <ContactButtons name={name} contact={contact} />}
          {onRemove && (
            <View style={styles.remove}>
              <IconButton
                icon="account-remove-outline"
                color="textMuted"
                label={`Remove ${name}`}
                onPress={() => onRemove({ type: 'remove', userId, name })}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

function Group({
  label,
  people,
  onRemove,
}: Props & { label: string; people: Person[] }): ReactNode {
  if (people.length === 0) return null;
  return (
    <View style={[layout.card, layout.tightStack]}>
      <SectionLabel>{label}</SectionLabel>
      {people.map((person) => (
        <PersonRow key={person.userId} person={person} onRemove={onRemove} />
      ))}
    </View>
  );
}

export const People = memo(function People({ ride, onRemove }: Props & { ride: Ride }): ReactNode {
  const drivers = (ride.driver ? [ride.driver] : []).map(({ vehicle, ...driver }) => ({
    ...driver,
    detail: [`${vehicle.make} · ${vehicle.seats} seats`, vehicle.plate].filter(Boolean).join('\n'),
  }));
  const members = ride.members.map((member) => ({
    ...member,
    detail: `${member.isCreator ? 'Creator · party' : 'Party'} of ${member.partySize}`,
  }));
  const leavers = ride.leavers.map((leaver) => ({ ...leaver, detail: 'Can join again' }));
  return (
    <>
      <Group label="Driver" people={drivers} onRemove={onRemove} />
      <Group label="Passengers" people={members} onRemove={onRemove} />
      {onRemove && <Group label="Left this ride" people={leavers} onRemove={onRemove} />}
    </>
  );
});

const styles = StyleSheet.create({
  // On a narrow phone the buttons drop below the name instead of squeezing it.
  person: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  identity: { flexGrow: 1, flexBasis: 140, minHeight: 48 },
  remove: { marginLeft: -space.sm, marginRight: -space.md },
});
