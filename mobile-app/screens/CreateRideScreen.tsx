import {
  capacityProblem,
  departureProblem,
  type Match,
  type Place,
  type SearchQuery,
} from '@seatfolk/core';
import { useMutation } from '@tanstack/react-query';
import { memo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { InnerScreen } from '../components/common/Screen';
import { JoinInsteadSheet } from '../components/ride-form/JoinInsteadSheet';
import { RideForm } from '../components/ride-form/RideForm';
import {
  useRideForm,
  type CheckedRide,
  type RideValues,
} from '../components/ride-form/useRideForm';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useStack, type ScreenProps } from '../navigation/routes';
import { outcomeIsUnknown } from '../services/api/client';
import { defaultDeparture } from '../utils/departure';
import { showRefusal } from '../utils/formErrors';

const LONGEST_LOOK_UP_MS = 2500;

function startingValues(id: string, search: SearchQuery<Place> | undefined): RideValues {
  const now = Date.now();
  const partySize = search?.seats ?? 1;
  return {
    id,
    pickup: search?.pickup ?? null,
    destination: search?.destination ?? null,
    departAt: search && !departureProblem(search.time, now) ? search.time : defaultDeparture(now),
    carSize: capacityProblem({ carSize: 5, needsDriver: true }, partySize) ? 7 : 5,
    partySize,
    needsDriver: true,
    girlsOnly: false,
    note: '',
  };
}

function searchFor({ pickup, destination, departAt, partySize }: CheckedRide): SearchQuery {
  return { pickup, destination, time: departAt, seats: partySize };
}

const Creator = memo(function Creator({ from }: { from?: SearchQuery<Place> }): ReactNode {
  const navigation = useStack();
  const device = useDevice();
  const { api, rideChanges } = useSession();
  const toast = useToast();
  // One id for the life of the form makes a second tap or a retry the same ride.
  const [start] = useState(() => startingValues(device.newUuid(), from));
  const form = useRideForm(start);
  const [offer, setOffer] = useState<{ wanted: CheckedRide; matches: Match[] } | null>(null);

  const saving = useMutation({
    mutationFn: rideChanges.create,
    onSuccess({ asAsked }) {
      device.haptics.success();
      toast(asAsked ? 'Ride created' : 'This ride was already saved, with your earlier details.');
    },
    onError: (error) => showRefusal(form, error),
  });
  const lookUp = useMutation({
    mutationFn: (wanted: CheckedRide) => api.rides.search(searchFor(wanted), LONGEST_LOOK_UP_MS),
  });

  function save(wanted: CheckedRide): void {
    setOffer(null);
    saving.mutate(wanted, {
      onSuccess: ({ ride }) => navigation.replace('RideDetail', { rideId: ride.id }),
    });
  }

  function offerMatchesOrSave(wanted: CheckedRide): void {
    Keyboard.dismiss();
    lookUp.mutate(wanted, {
      // A failed look-up counts as no matches: it must never stop a ride from being saved.
      onSettled(found) {
        const matches = found ? [...found.rides, ...found.withDriver] : [];
        if (matches.length > 0) setOffer({ wanted, matches });
        else save(wanted);
      },
    });
  }

  return (
    <>
      <RideForm
        form={form}
        busy={lookUp.isPending || saving.isPending}
        onSubmit={outcomeIsUnknown(saving.error) ? save : offerMatchesOrSave}
      />
      {offer && (
        <JoinInsteadSheet
          matches={offer.matches}
          search={searchFor(offer.wanted)}
          wantedGirlsOnly={offer.wanted.girlsOnly}
          onJoin={(rideId) => {
            setOffer(null);
            navigation.navigate('RideDetail', { rideId, joinWith: offer.wanted.partySize });
          }}
          onCreate={() => save(offer.wanted)}
          onClose={() => setOffer(null)}
        />
      )}
    </>
  );
});

export function CreateRideScreen({ route }: ScreenProps<'CreateRide'>): ReactNode {
  return (
    <InnerScreen title="Create ride">
      <Creator from={route.params?.from} />
    </InnerScreen>
  );
}
