import { holdsSeat, isAboard, wantsCompany, whyNot, type Ride } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../components/common/IconButton';
import { Loaded } from '../components/common/Loaded';
import { Body, InnerScreen } from '../components/common/Screen';
import { SheetSeries } from '../components/common/Sheet';
import type { Intent } from '../components/ride-detail/intents';
import { IntentSheet } from '../components/ride-detail/IntentSheet';
import { MemberRows } from '../components/ride-detail/MemberRows';
import { NotAvailable } from '../components/ride-detail/NotAvailable';
import { OtherRides } from '../components/ride-detail/OtherRides';
import { Overview } from '../components/ride-detail/Overview';
import { People } from '../components/ride-detail/People';
import { RideButtons } from '../components/ride-detail/RideButtons';
import { SeatCard } from '../components/ride-detail/SeatCard';
import { useHasArrived } from '../components/ride-detail/useHasArrived';
import { useSharing } from '../components/ride-detail/useSharing';
import { useActor } from '../context/SessionContext';
import { useNow } from '../hooks/useNow';
import { useRide } from '../hooks/useRides';
import { useMarkingLossRead } from '../hooks/useUpdates';
import { useStack, type ScreenProps } from '../navigation/routes';

function HeaderAction({ ride }: { ride: Ride }): ReactNode {
  const navigation = useStack();
  const { hasSeatsToOffer, invite } = useSharing(ride);
  const mayEdit = whyNot('edit', ride, useActor().profile, useNow()) === null;
  if (mayEdit)
    return (
      <IconButton
        icon="pencil-outline"
        label="Edit ride"
        onPress={() => navigation.navigate('EditRide', { rideId: ride.id })}
      />
    );
  return (
    hasSeatsToOffer && (
      <IconButton icon="share-variant-outline" label="Invite people" onPress={invite} />
    )
  );
}

interface DetailProps {
  ride: Ride;
  seats?: number;
  onChoose(intent: Intent): void;
}

function Detail({ ride, seats, onChoose }: DetailProps): ReactNode {
  const now = useNow();
  const isAlone = ride.viewer === 'creator' && wantsCompany(ride, ride.members.length, now);
  // Those on the ride look for each other and the car first, and everyone else for a seat.
  const peopleFirst = isAboard(ride.viewer) && !isAlone;
  const people = <People ride={ride} onMeet={(person) => onChoose({ type: 'meet', ...person })} />;
  return (
    <>
      <Body>
        <Overview ride={ride} seats={seats} />
        {isAlone && <OtherRides ride={ride} />}
        {peopleFirst && people}
        <SeatCard ride={ride} onChangeSeats={() => onChoose({ type: 'party' })} />
        {!peopleFirst && !(isAlone && ride.leavers.length === 0) && people}
        {holdsSeat(ride.viewer) && <MemberRows ride={ride} />}
      </Body>
      <RideButtons ride={ride} seats={seats} onChoose={onChoose} />
    </>
  );
}

export function RideDetailScreen({ route }: ScreenProps<'RideDetail'>): ReactNode {
  const { rideId, seats, isInstead } = route.params;
  const query = useRide(rideId);
  const ride = query.data;
  const { profile } = useActor();
  const hasArrived = useHasArrived();
  const [intent, setIntent] = useState<Intent | null>(isInstead ? { type: 'join', seats } : null);
  const close = (): void => setIntent(null);
  useMarkingLossRead(rideId);

  const [wasShown, setWasShown] = useState(Boolean(ride));
  if (ride && !wasShown) setWasShown(true);

  return (
    <InnerScreen title="Ride" actions={ride && <HeaderAction ride={ride} />}>
      <Loaded query={query}>
        {(loaded) =>
          loaded ? (
            <Detail ride={loaded} seats={seats} onChoose={setIntent} />
          ) : (
            <NotAvailable wasOnOffer={wasShown && profile.role === 'driver'} />
          )
        }
      </Loaded>
      {ride && intent && (hasArrived || !isInstead) && (
        <SheetSeries title="This ride" onClose={close}>
          <IntentSheet ride={ride} intent={intent} onChoose={setIntent} onClose={close} />
        </SheetSeries>
      )}
    </InnerScreen>
  );
}
