import { hasEnded, hasLapsed, isAboard, isolated, isWaiting, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { layout } from '../../design-system/layout';
import { colors } from '../../design-system/tokens';
import { useNow } from '../../hooks/useNow';
import { useTripTime } from '../../hooks/useTripTime';
import type { RouteEnd } from '../../navigation/routes';
import { mapsLink } from '../../utils/mapsLink';
import { countdownTo } from '../../utils/tripTime';
import { Callout } from '../common/Callout';
import { Icon } from '../common/Icon';
import { TagRow } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RideHeading, StatusPill } from '../ride/RideHeading';
import { EndMark, ROUTE_ENDS } from '../ride/RouteLines';
import { RouteMap } from '../ride/RouteMap';
import { detailTags } from '../ride/tags';

function EndInMaps({ ride, end }: { ride: Ride; end: RouteEnd }): ReactNode {
  const { links } = useDevice();
  const toast = useToast();
  const place = ride[end];
  return (
    <Touchable
      aria-label={`Open the ${end} in maps: ${place.label}`}
      onPress={() =>
        links.open(mapsLink(place, Platform.OS)).catch(() => toast('No maps app could be opened'))
      }
      style={layout.row}
    >
      <EndMark end={end} />
      <Text style={layout.fill}>{place.label}</Text>
      <Icon name="directions" size={24} color={colors.accent} />
    </Touchable>
  );
}

/** Where and when the ride goes. */
export function Overview({ ride, seats = 1 }: { ride: Ride; seats?: number }): ReactNode {
  const when = useTripTime(ride.departAt, ride.timeZone);
  const now = useNow();
  const countdown = isWaiting(ride.status) && countdownTo(ride.departAt, now);
  const awaitsConfirming = isAboard(ride.viewer) && !ride.viewerConfirmed && !hasEnded(ride.status);
  return (
    <>
      <RouteMap pickup={ride.pickup} destination={ride.destination} />
      <View style={[layout.card, layout.tightStack]}>
        <View>
          <RideHeading large when={when} countdown={countdown || undefined}>
            <StatusPill status={ride.status} />
          </RideHeading>
          {ROUTE_ENDS.map((end) => (
            <EndInMaps key={end} ride={ride} end={end} />
          ))}
        </View>
        <TagRow tags={detailTags(ride, seats)} />
        {ride.note !== '' && (
          <Text selectable color="textSoft">
            “{ride.note.split('\n').map(isolated).join('\n')}”
          </Text>
        )}
      </View>
      {hasLapsed(ride) && (
        <Callout tone="accent" message="This ride was closed because nobody marked it complete." />
      )}
      {awaitsConfirming && (
        <Callout
          tone="pink"
          title="Waiting to be confirmed"
          message="You are on this ride, and its passengers have your number. You get theirs once one of them confirms you, so expect a call."
        />
      )}
    </>
  );
}
