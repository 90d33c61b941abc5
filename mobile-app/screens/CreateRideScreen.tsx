import { mayRideGirlsOnly, searchLike, type Ride } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { InnerScreen } from '../components/common/Screen';
import { ROUTE_ENDS } from '../components/ride/RouteLines';
import { JoinInsteadSheet } from '../components/ride-form/JoinInsteadSheet';
import { RideForm } from '../components/ride-form/RideForm';
import { useRideForm, type CheckedRide } from '../components/ride-form/useRideForm';
import { useDevice } from '../context/DeviceContext';
import { useActor, useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { useFirstRidePrompt } from '../hooks/useNotificationPermission';
import { fetchRidesFor } from '../hooks/useRides';
import type { ScreenProps, Search } from '../navigation/routes';
import { keys } from '../services/cache/keys';
import { isRawPosition, positionIn } from '../utils/pins';

interface Offer {
  search: Search;
  wantedGirlsOnly: boolean;
}

export function CreateRideScreen({ navigation, route }: ScreenProps<'CreateRide'>): ReactNode {
  const device = useDevice();
  const session = useSession();
  const { profile } = useActor();
  const toast = useToast();
  const promptIfFirstRide = useFirstRidePrompt();
  const draft = route.params?.draft;
  const form = useRideForm({ ...draft, girlsOnly: draft?.girlsOnly && mayRideGirlsOnly(profile) });
  const [offer, setOffer] = useState<Offer | null>(null);
  // From then on the ride may exist, so joining another is no longer “instead”.
  const [wasSent, setWasSent] = useState(false);

  async function save(wanted: CheckedRide): Promise<void> {
    setWasSent(true);
    const { asAsked } = await session.rideChanges.create(wanted);
    device.haptics.success();
    toast(asAsked ? 'Ride created' : 'This ride was already saved, with your earlier details.');
    navigation.replace('RideDetail', { rideId: wanted.id });
    promptIfFirstRide();
  }

  async function offerRidesOrSave(wanted: CheckedRide): Promise<void> {
    const search = {
      ...searchLike({ ...wanted, seatsTaken: wanted.partySize }),
      timeZone: wanted.timeZone,
    };
    // A failed look-up counts as no rides: it must never stop a ride from being saved.
    const found: Ride[] | undefined = await fetchRidesFor(session, search).catch(() => undefined);
    session.queryClient.setQueryData(keys.search(search), found);
    if (found?.length) setOffer({ search, wantedGirlsOnly: wanted.girlsOnly });
    else await save(wanted);
  }

  const { submit, isBusy } = useFormSubmission(
    form,
    async (wanted, { hasDeclined }: { hasDeclined: boolean }) => {
      const end = ROUTE_ENDS.find((name) => isRawPosition(wanted[name]));
      if (end)
        navigation.navigate('MapPicker', {
          end,
          returnTo: 'CreateRide',
          located: positionIn(wanted[end]),
        });
      else await (hasDeclined || wasSent ? save(wanted) : offerRidesOrSave(wanted));
    },
  );

  return (
    <InnerScreen title="Create ride">
      <RideForm form={form} busy={isBusy} onSubmit={() => submit({ hasDeclined: false })} />
      {offer && (
        <JoinInsteadSheet
          {...offer}
          onJoin={(rideId) => {
            setOffer(null);
            navigation.navigate('RideDetail', {
              rideId,
              seats: offer.search.seats,
              isInstead: true,
            });
          }}
          onCreate={() => {
            setOffer(null);
            submit({ hasDeclined: true });
          }}
          onClose={() => setOffer(null)}
        />
      )}
    </InnerScreen>
  );
}
