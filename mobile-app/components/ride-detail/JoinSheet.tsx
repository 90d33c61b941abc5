import {
  agreesWith,
  goesNear,
  plural,
  rideToGiveUp,
  routeInWords,
  searchLike,
  termsOf,
  type Ride,
} from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../context/SessionContext';
import { useOwnRides } from '../../hooks/useRides';
import { useTripTime } from '../../hooks/useTripTime';
import { dropEarlierScreens, useStack } from '../../navigation/routes';
import { Field } from '../common/Field';
import { SwitchRow } from '../common/Rows';
import { IdentityWithRecord } from '../people/Identity';
import { OverlapWarning } from '../ride/RideWarnings';
import { RideSummary } from './RideSummary';
import { SeatSheet } from './SeatSheet';
import { TermsChanged } from './TermsChanged';

function MoveOffer({
  own,
  ...state
}: {
  own: Ride;
  value: boolean;
  onChange(isOn: boolean): void;
}): ReactNode {
  const { time } = useTripTime(own.departAt, own.timeZone);
  return (
    <SwitchRow
      icon="swap-horizontal"
      tone="yellow"
      title="Cancel my own ride as I join"
      detail={`${time}, ${routeInWords(own)}`}
      {...state}
    />
  );
}

/** Nothing vouches for the people on a girls-only ride, so a newcomer gets what there is to know. */
function WhoGetsYourNumber({ ride }: { ride: Ride }): ReactNode {
  const confirmed = [...ride.members, ...(ride.driver ? [ride.driver] : [])].filter(
    (person) => person.confirmed,
  );
  return (
    <Field
      label="Who gets your number"
      hint="You get the passengers’ numbers once one of them confirms you."
    >
      {confirmed.map((person) => (
        <IdentityWithRecord key={person.userId} person={person} rideId={ride.id} />
      ))}
    </Field>
  );
}

interface Props {
  ride: Ride;
  seats?: number;
  onClose(): void;
}

export function JoinSheet({ ride, seats, onClose }: Props): ReactNode {
  const navigation = useStack();
  const { rideCache } = useSession();
  const [seen, setSeen] = useState(termsOf(ride));
  const candidate = rideToGiveUp(useOwnRides(), ride);
  // A ride that goes elsewhere may well be another trip, so only the same trip starts switched on.
  const [givenUp, setGivenUp] = useState(
    candidate && goesNear(ride, searchLike(candidate)) ? candidate : undefined,
  );
  const own = givenUp ?? candidate;

  function finish(): void {
    onClose();
    if (givenUp) rideCache.refetchHolders([givenUp.id]);
    // After “Join instead”, the form waits underneath until the seats are really theirs.
    const isInstead = navigation.getState().routes.at(-2)?.name === 'CreateRide';
    if (givenUp || isInstead) dropEarlierScreens(navigation);
  }

  const intro = (
    <>
      <TermsChanged ride={ride} seen={seen} onSeen={setSeen} />
      <RideSummary ride={ride} />
      {own && (
        <MoveOffer
          own={own}
          value={givenUp !== undefined}
          onChange={(isOn) => setGivenUp(isOn ? own : undefined)}
        />
      )}
      {ride.girlsOnly && <WhoGetsYourNumber ride={ride} />}
    </>
  );
  return (
    <SeatSheet
      type="join"
      ride={ride}
      seats={seats ?? givenUp?.seatsTaken}
      disabled={!agreesWith(ride, seen)}
      intro={intro}
      attemptFor={(partySize) => ({
        action: { type: 'join', partySize, seen, replaces: givenUp?.id },
        done: `You’re in, with ${plural(partySize, 'seat')}${givenUp ? '. Your own ride is cancelled' : ''}`,
      })}
      onDone={finish}
      onClose={onClose}
    >
      <OverlapWarning departAt={ride.departAt} besides={[ride.id, givenUp?.id]} />
    </SeatSheet>
  );
}
