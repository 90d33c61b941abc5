import type { Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useActor } from '../../context/SessionContext';
import { useStack } from '../../navigation/routes';
import { serverNow } from '../../services/clock';
import { draftAgain, draftReturn } from '../../utils/rideDrafts';
import { MenuRow, RowCard } from '../common/Rows';
import { useSharing } from './useSharing';

/** What someone with a seat can do besides the main buttons. */
export function MemberRows({ ride }: { ride: Ride }): ReactNode {
  const navigation = useStack();
  const device = useDevice();
  const actor = useActor();
  const { hasSeatsToOffer, sendDetails } = useSharing(ride);
  const post = (draftOf: typeof draftAgain): void =>
    navigation.navigate('CreateRide', {
      draft: draftOf(ride, actor.id, device.timeZone(), serverNow()),
    });
  return (
    <RowCard>
      <MenuRow icon="repeat" title="Post again" onPress={() => post(draftAgain)} />
      <MenuRow icon="swap-horizontal" title="Post the return" onPress={() => post(draftReturn)} />
      {ride.viewer === 'creator' && hasSeatsToOffer && (
        <MenuRow icon="send-outline" title="Send trip details" onPress={sendDetails} />
      )}
    </RowCard>
  );
}
