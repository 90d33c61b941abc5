import {
  hasEnded,
  isolated,
  type Driver,
  type Participant,
  type Person,
  type Ride,
} from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActor } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { Hint, SectionLabel } from '../common/Field';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ContactButtons } from '../people/ContactButtons';
import { Identity } from '../people/Identity';

interface Props {
  ride: Ride;
  onMeet(person: Person): void;
}

function PersonRow({
  ride,
  person,
  role,
  onMeet,
}: Props & { person: Person & Partial<Participant>; role: string }): ReactNode {
  const { userId, name, contact, confirmed } = person;
  const isYou = useActor().id === userId;
  const isAwaited = confirmed === false && !hasEnded(ride.status);
  const identity = (
    <Identity person={person}>
      <Hint>{role}</Hint>
      {isAwaited && (
        <Text variant="smallStrong" color="pink">
          Not confirmed yet
        </Text>
      )}
    </Identity>
  );
  if (isYou) return identity;
  return (
    <View style={styles.person}>
      <Touchable
        aria-label={`${name}, ${role}${isAwaited ? ', not confirmed yet' : ''}`}
        onPress={() => onMeet({ userId, name })}
        style={styles.identity}
      >
        {identity}
      </Touchable>
      {contact && <ContactButtons name={name} contact={contact} />}
    </View>
  );
}

/** The plate comes first: it is what people look for at the kerb. */
function Vehicle({ make, plate, seats }: Driver['vehicle']): ReactNode {
  return (
    <View style={styles.vehicle}>
      {plate !== null && (
        <Text selectable variant="title" color="textOnLight" style={styles.plate}>
          {plate}
        </Text>
      )}
      <Text
        variant="small"
        color="textSoft"
        style={layout.shrink}
      >{`${isolated(make)} · ${seats} seats`}</Text>
    </View>
  );
}

export function People(props: Props): ReactNode {
  const { driver, members, leavers } = props.ride;
  return (
    <>
      {driver && (
        <View style={CARD}>
          <Vehicle {...driver.vehicle} />
          <PersonRow person={driver} role="Driver" {...props} />
        </View>
      )}
      {members.length > 0 && (
        <View style={CARD}>
          <SectionLabel>Passengers</SectionLabel>
          {members.map((member) => (
            <PersonRow
              key={member.userId}
              person={member}
              role={`${member.isCreator ? 'Creator · party' : 'Party'} of ${member.partySize}`}
              {...props}
            />
          ))}
        </View>
      )}
      {leavers.length > 0 && (
        <View style={CARD}>
          <SectionLabel>Left this ride</SectionLabel>
          {leavers.map((leaver) => (
            <PersonRow key={leaver.userId} person={leaver} role="Gave up their seat" {...props} />
          ))}
        </View>
      )}
    </>
  );
}

const CARD = [layout.card, layout.tightStack];

const styles = StyleSheet.create({
  // On a narrow phone the buttons drop below the name instead of squeezing it.
  person: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 140, justifyContent: 'center' },
  vehicle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  plate: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colors.text,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    letterSpacing: 1,
  },
});
