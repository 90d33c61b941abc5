import { isOnDriverBoard, MATCH } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { useActor } from '../../context/SessionContext';
import { useKnownPosition, useLocator } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import { useDriverBoard, useOwnRides } from '../../hooks/useRides';
import { useStack } from '../../navigation/routes';
import { formatDistance } from '../../utils/format';
import { section } from '../common/LiveList';
import { Loaded } from '../common/Loaded';
import { ActionRow, RowCard, SwitchRow } from '../common/Rows';
import { StateMessage } from '../common/StateMessage';
import { Text } from '../common/Text';
import { RideCard } from '../ride/RideCard';
import { RideList } from '../ride/RideList';
import { boardTags } from '../ride/tags';
import { Headline } from './Headline';

const REACH = formatDistance(MATCH.driverBoardMeters);

function LocationOffer(): ReactNode {
  const locator = useLocator('Rides from everywhere are shown.');
  return (
    <ActionRow
      icon="crosshairs-gps"
      title={locator.isLocating ? 'Finding you…' : 'Use my location'}
      detail={locator.problem ?? `Show only pickups within ${REACH}`}
      onPress={locator.locate}
    />
  );
}

export function DriverBoard(): ReactNode {
  const navigation = useStack();
  const { profile } = useActor();
  const now = useNow();
  const position = useKnownPosition();
  const [isLimited, setIsLimited] = useState(true);
  const near = isLimited ? position : null;
  const query = useDriverBoard(near);
  const held = useOwnRides().find((ride) => ride.viewer === 'driver');
  const rides = (query.data ?? []).filter((ride) => isOnDriverBoard(ride, profile, near, now));

  const header = (
    <>
      <Headline besides={held} />
      {held && (
        <>
          <Text role="heading" variant="heading">
            You are driving
          </Text>
          <RideCard
            forDriver
            ride={held}
            tags={boardTags(held, position)}
            onPress={() => navigation.navigate('RideDetail', { rideId: held.id })}
          />
        </>
      )}
      <RowCard>
        {position ? (
          <SwitchRow
            icon="map-marker-radius-outline"
            title={`Only within ${REACH}`}
            value={isLimited}
            onChange={setIsLimited}
          />
        ) : (
          <LocationOffer />
        )}
      </RowCard>
    </>
  );
  const empty = (
    <StateMessage
      icon="steering"
      title="No rides need a driver"
      message={`Rides that fit your vehicle${near ? `, within ${REACH},` : ''} will appear here.`}
    />
  );
  return (
    <RideList
      forDriver
      rows={section(near ? `Need a driver within ${REACH}` : 'Need a driver', rides)}
      tagsOf={(ride) => boardTags(ride, position)}
      query={query}
      header={header}
      empty={<Loaded query={query}>{() => empty}</Loaded>}
    />
  );
}
