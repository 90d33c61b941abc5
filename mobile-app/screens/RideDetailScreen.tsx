import { isWaiting, whyNot, type Ride } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../components/common/IconButton';
import { Loaded } from '../components/common/Loaded';
import { Body, InnerScreen } from '../components/common/Screen';
import { ConfirmAction } from '../components/ride-detail/ConfirmAction';
import { isAboutSeats, type Intent } from '../components/ride-detail/intents';
import { NotAvailable } from '../components/ride-detail/NotAvailable';
import { Overview } from '../components/ride-detail/Overview';
import { People } from '../components/ride-detail/People';
import { RideButtons } from '../components/ride-detail/RideButtons';
import { SeatSheet } from '../components/ride-detail/SeatSheet';
import { useJoiningInstead } from '../components/ride-detail/useJoiningInstead';
import { useDevice } from '../context/DeviceContext';
import { useActor } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useNow } from '../hooks/useNow';
import { useRide } from '../hooks/useRides';
import { useStack, type ScreenProps } from '../navigation/routes';
import { rideLink } from '../utils/rideLinks';

function HeaderActions({ ride }: { ride: Ride }): ReactNode {
  const navigation = useStack();
  const { links } = useDevice();
  const toast = useToast();
  const mayEdit = whyNot('edit', ride, useActor().profile, useNow()) === null;

  function share(): void {
    links.share(rideLink(links.origin, ride.id)).then(
      (outcome) => outcome === 'copied' && toast('Ride link copied'),
      () => toast('The link could not be shared'),
    );
  }

  return (
    <>
      {mayEdit && (
        <IconButton
          icon="pencil-outline"
          label="Edit ride"
          onPress={() => navigation.navigate('EditRide', { rideId: ride.id })}
        />
      )}
      {isWaiting(ride.status) && (
        <IconButton icon="share-variant-outline" label="Share ride" onPress={share} />
      )}
    </>
  );
}

function Detail({ ride, joinWith }: { ride: Ride; joinWith?: number }): ReactNode {
  const now = useNow();
  const mayRemove = whyNot('remove', ride, useActor().profile, now) === null;
  const [intent, setIntent] = useState<Intent | null>(null);
  const close = (): void => setIntent(null);

  useJoiningInstead(ride, joinWith, setIntent);

  return (
    <>
      <Body>
        <Overview ride={ride} />
        <People ride={ride} onRemove={mayRemove ? setIntent : undefined} />
      </Body>
      <RideButtons ride={ride} now={now} onChoose={setIntent} />
      {intent &&
        (isAboutSeats(intent) ? (
          <SeatSheet ride={ride} intent={intent} onClose={close} />
        ) : (
          <ConfirmAction rideId={ride.id} intent={intent} onClose={close} />
        ))}
    </>
  );
}

export function RideDetailScreen({ route }: ScreenProps<'RideDetail'>): ReactNode {
  const { rideId, joinWith } = route.params;
  const query = useRide(rideId);
  return (
    <InnerScreen title="Ride" actions={query.data && <HeaderActions ride={query.data} />}>
      <Loaded query={query}>
        {(ride) =>
          ride ? <Detail key={ride.id} ride={ride} joinWith={joinWith} /> : <NotAvailable />
        }
      </Loaded>
    </InnerScreen>
  );
}
