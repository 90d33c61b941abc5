import { closenessOf, isCloseEnough, isolated, MATCH, plural } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../design-system/layout';
import { useNow } from '../../hooks/useNow';
import { useOwnRides, useRidesFor } from '../../hooks/useRides';
import { useStack, type Search } from '../../navigation/routes';
import { formatDistance } from '../../utils/format';
import { Button } from '../common/Button';
import { Hint } from '../common/Field';
import { section } from '../common/LiveList';
import { Loaded } from '../common/Loaded';
import { RowCard } from '../common/Rows';
import { Text } from '../common/Text';
import { CreateButton } from '../ride/CreateButton';
import { NearRidesRow } from '../ride/NearRidesRow';
import { RideList } from '../ride/RideList';
import { RouteMap } from '../ride/RouteMap';
import { matchTags } from '../ride/tags';
import { AlertSwitch } from './AlertSwitch';
import { Headline } from './Headline';
import { SearchSummary } from './SearchSummary';

function NoMatches({ search, hasPassed }: { search: Search; hasPassed: boolean }): ReactNode {
  const navigation = useStack();
  const from = `${formatDistance(MATCH.pickupMeters)} of ${isolated(search.pickup.label)}`;
  const to = `${formatDistance(MATCH.destinationMeters)} of ${isolated(search.destination.label)}`;
  return (
    <View style={layout.tightStack}>
      <Text role="heading" variant="heading">
        {hasPassed ? 'That time has passed' : `No rides within ${MATCH.minutesApart} minutes`}
      </Text>
      {hasPassed ? (
        <Button
          label="Search again"
          kind="secondary"
          onPress={() => navigation.navigate('Search')}
        />
      ) : (
        <Hint>{`We looked for ${plural(search.seats, 'seat')} from within ${from} to within ${to}.`}</Hint>
      )}
    </View>
  );
}

export function MatchList({
  search,
  searchedAt,
}: {
  search: Search;
  searchedAt?: number;
}): ReactNode {
  const navigation = useStack();
  const { rides, withDriver, near, query } = useRidesFor(search);
  const hasPassed = Date.parse(search.time) <= useNow();
  // The search leaves out one's own rides, so a ride would vanish the moment it is joined.
  const own = useOwnRides().filter((ride) => isCloseEnough(closenessOf(ride, search)));

  const count = rides.length + withDriver.length;
  const matches = [...rides, ...withDriver];
  const rows = [
    ...section(own.length === 1 ? 'Your ride' : 'Your rides', own),
    ...section(count === 1 ? '1 ride matches' : `${count} rides match`, matches),
  ];
  const header = (
    <>
      <Headline />
      <SearchSummary search={search} />
      <RouteMap pickup={search.pickup} destination={search.destination} otherRoutes={matches} />
    </>
  );
  const offersAlert = !hasPassed && own.length === 0;
  const footer = query.data && (near.length > 0 || offersAlert) && (
    <RowCard>
      {near.length > 0 && (
        <NearRidesRow
          count={near.length}
          onPress={() => navigation.navigate('NearRides', { search })}
        />
      )}
      {offersAlert && <AlertSwitch search={search} />}
    </RowCard>
  );
  return (
    <>
      <RideList
        rows={rows}
        tagsOf={(ride) => matchTags(ride, search)}
        seats={search.seats}
        query={query}
        header={header}
        footer={footer}
        empty={
          <Loaded query={query}>{() => <NoMatches search={search} hasPassed={hasPassed} />}</Loaded>
        }
        topOn={searchedAt}
      />
      <CreateButton floating from={search} />
    </>
  );
}
