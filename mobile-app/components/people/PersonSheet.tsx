import { isolated, whyNot, type Participant, type Person, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useActor } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useRideAction } from '../../hooks/useRideAction';
import { Button } from '../common/Button';
import { Callout, Failure } from '../common/Callout';
import { MenuRow } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import type { Intent } from '../ride-detail/intents';
import { ContactButtons } from './ContactButtons';
import { IdentityWithRecord } from './Identity';
import { SafetyRows } from './SafetyRows';

const NEW_PASSENGER = {
  title: 'She can’t see passengers’ numbers yet',
  message: 'Her seat is booked. Call her if you like, then share the ride’s numbers.',
};
const NEW_DRIVER = {
  title: 'The driver can’t see your numbers yet',
  message: 'They have accepted the ride. Call them if you like, then share the ride’s numbers.',
};

interface Props {
  ride: Ride;
  person: Person;
  onChoose(intent: Intent): void;
  onClose(): void;
}

export function PersonSheet({
  ride,
  person: { userId, name },
  onChoose,
  onClose,
}: Props): ReactNode {
  const { profile } = useActor();
  const now = useNow();
  const isOnline = useIsOnline();
  const sharing = useRideAction(ride, onClose);
  const person = { userId, name };
  const aboard: Participant | null | undefined = [...ride.members, ride.driver].find(
    (other) => other?.userId === userId,
  );
  const mayConfirm = aboard?.confirmed === false && !whyNot('confirm', ride, profile, now);

  return (
    <Sheet
      title={name}
      heading={<IdentityWithRecord person={person} rideId={ride.id} />}
      onClose={onClose}
    >
      {mayConfirm && (
        <Callout tone="pink" {...(aboard === ride.driver ? NEW_DRIVER : NEW_PASSENGER)} />
      )}
      {aboard?.contact && <ContactButtons withWords name={name} contact={aboard.contact} />}
      <Failure error={sharing.error} />
      {mayConfirm && (
        <Button
          label="Share our numbers"
          busy={sharing.isBusy}
          disabled={!isOnline}
          onPress={() =>
            sharing.submit({
              action: { type: 'confirm', userId },
              done: `${isolated(name)} can see the numbers now`,
            })
          }
        />
      )}
      <View>
        {!whyNot('remove', ride, profile, now) && (
          <MenuRow
            icon="account-remove-outline"
            title="Remove from this ride"
            onPress={() => onChoose({ type: 'remove', ...person })}
          />
        )}
        <SafetyRows
          person={person}
          rideId={ride.id}
          onBlock={() => onChoose({ type: 'block', ...person })}
          onClose={onClose}
        />
      </View>
    </Sheet>
  );
}
