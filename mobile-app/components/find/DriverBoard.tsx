import { MATCH, wantsDriver } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useKnownPosition, useLocator } from '../../hooks/useLocation';
import { useCommitments, useDriverBoard } from '../../hooks/useRides';
import { formatDistance } from '../../utils/format';
import { Loaded } from '../common/Loaded';
import { ActionRow, RowCard } from '../common/Rows';
import { StateMessage } from '../common/StateMessage';
import { boardTags } from '../ride/tags';
import { section, RideList } from '../ride/RideList';

const REACH = formatDistance(MATCH.driverBoardMeters);

export function DriverBoard(): ReactNode {
  const position = useKnownPosition();
  const locator = useLocator('Rides from everywhere are shown.');
  const query = useDriverBoard(position);
  const held = useCommitments().filter((ride) => ride.viewer === 'driver');

  const locationOffer = !position && (
    <RowCard>
      <ActionRow
        icon="crosshairs-gps"
        title={locator.isLocating ? 'Finding you…' : 'Use my location'}
        detail={locator.problem ?? `Show only pickups within ${REACH}`}
        onPress={locator.locate}
      />
    </RowCard>
  );
  const empty = (
    <StateMessage
      icon="steering"
      title="No rides need a driver"
      message={`Rides that fit your vehicle${position ? `, within ${REACH},` : ''} will appear here.`}
    />
  );
  return (
    <Loaded query={query}>
      {(rides) => (
        <RideList
          rows={[
            ...section('You are driving', held),
            ...section(
              position ? `Need a driver within ${REACH}` : 'Need a driver',
              rides.filter((ride) => wantsDriver(ride) && ride.id !== held[0]?.id),
            ),
          ]}
          tagsOf={boardTags}
          query={query}
          header={locationOffer}
          empty={empty}
        />
      )}
    </Loaded>
  );
}
