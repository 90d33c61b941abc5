import type { ReactNode } from 'react';
import { useLastSearch } from '../../hooks/useStored';
import { OfflineReason } from '../common/OfflineBanner';
import { Body } from '../common/Screen';
import { StateMessage } from '../common/StateMessage';
import { CreateButton } from '../ride/CreateButton';
import { RouteMap } from '../ride/RouteMap';
import { Headline } from './Headline';
import { MatchList } from './MatchList';
import { SearchSummary } from './SearchSummary';

/** The last search and what it finds. */
export function RideFinder({ searchedAt }: { searchedAt?: number }): ReactNode {
  const [search] = useLastSearch();
  if (search === undefined) return null;
  if (search) return <MatchList search={search} searchedAt={searchedAt} />;

  return (
    <Body>
      <Headline />
      <SearchSummary search={null} />
      <RouteMap pickup={null} destination={null} />
      <StateMessage
        icon="map-marker-path"
        title="Create or search a ride"
        message="Take a spare seat in a cab that goes your way, or share your own."
      >
        <CreateButton />
        <OfflineReason deed="create a ride" />
      </StateMessage>
    </Body>
  );
}
