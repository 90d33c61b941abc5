import { freeSeats, isWaiting, type Ride } from '@seatfolk/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useActor } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { formatDate } from '../../utils/format';
import { Hint } from '../common/Field';
import { TagRow } from '../common/Tag';
import { Text } from '../common/Text';
import { RideHeading, StatusPill } from '../ride/RideHeading';
import { RouteLines } from '../ride/RouteLines';
import { occupantsOf } from '../ride/seating';
import { SeatPlan } from '../ride/SeatPlan';
import { detailTags } from '../ride/tags';
import { RouteMap } from '../ride/RouteMap';

/** Where and when the ride goes, and how full it is. */
export const Overview = memo(function Overview({ ride }: { ride: Ride }): ReactNode {
  const actor = useActor();
  return (
    <>
      <RouteMap pickup={ride.pickup} destination={ride.destination} />
      <View style={[layout.card, layout.tightStack]}>
        <RideHeading large departAt={ride.departAt} day={formatDate(ride.departAt)}>
          <StatusPill status={ride.status} />
        </RideHeading>
        <RouteLines ride={ride} />
        <TagRow tags={detailTags(ride)} />
        {ride.note !== '' && (
          <Text selectable color="textSoft">
            “{ride.note}”
          </Text>
        )}
      </View>
      <View style={[layout.card, layout.tightStack]}>
        <View style={layout.row}>
          <Text
            variant="heading"
            aria-live="polite"
            style={layout.fill}
          >{`${ride.seatsTaken}/${ride.capacity} seats`}</Text>
          {isWaiting(ride.status) && <Hint>{`${freeSeats(ride) || 'None'} free`}</Hint>}
        </View>
        <SeatPlan
          car={ride}
          occupants={occupantsOf(ride, actor.id)}
          hasDriver={ride.driver !== null || ride.status === 'driver_assigned'}
          height={128}
        />
      </View>
    </>
  );
});
