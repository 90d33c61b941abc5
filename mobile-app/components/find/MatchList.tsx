import {
  closenessOf,
  isCloseEnough,
  type Match,
  type Place,
  type SearchQuery,
} from '@seatfolk/core';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { useCommitments, useMatches } from '../../hooks/useRides';
import { ridesIn } from '../../services/cache/rideCache';
import { Loaded } from '../common/Loaded';
import { StateMessage } from '../common/StateMessage';
import { CreateButton } from '../ride/CreateButton';
import { matchTags } from '../ride/tags';
import { section, RideList } from '../ride/RideList';
import { RouteMap } from '../ride/RouteMap';

export const MatchList = memo(function MatchList({
  search,
}: {
  search: SearchQuery<Place>;
}): ReactNode {
  const query = useMatches(search);
  const tagsOf = useCallback((match: Match) => matchTags(match, search), [search]);
  const otherRoutes = useMemo(() => ridesIn(query.data), [query.data]);

  // The search leaves out one's own rides, so a ride would vanish the moment it is joined.
  const own = useCommitments()
    .map((ride) => ({ ...ride, ...closenessOf(ride, search) }))
    .filter(isCloseEnough);
  const notOwn = (matches: Match[] = []): Match[] =>
    matches.filter((match) => !own.some(({ id }) => id === match.id));
  const open = notOwn(query.data?.rides);
  const rows = [
    ...section(own.length === 1 ? 'Your ride' : 'Your rides', own),
    ...section(open.length === 1 ? '1 ride matches' : `${open.length} rides match`, open),
    ...section('Driver already assigned', notOwn(query.data?.withDriver)),
  ];

  const map = (
    <RouteMap pickup={search.pickup} destination={search.destination} otherRoutes={otherRoutes} />
  );
  const empty = (
    <StateMessage
      icon="car-search-outline"
      title="No rides match yet"
      message="Post this trip, and people going your way can join you."
    >
      <CreateButton label="Create this ride" from={search} />
    </StateMessage>
  );
  return (
    <>
      <Loaded query={query}>
        {() => <RideList rows={rows} tagsOf={tagsOf} query={query} header={map} empty={empty} />}
      </Loaded>
      {(rows.length > 0 || !query.data) && <CreateButton floating from={search} />}
    </>
  );
});
