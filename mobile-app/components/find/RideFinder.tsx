import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useNow';
import { useLastSearch } from '../../hooks/useStored';
import { useStack } from '../../navigation/routes';
import { Button } from '../common/Button';
import { OfflineReason } from '../common/OfflineBanner';
import { Body } from '../common/Screen';
import { StateMessage, type StateMessageProps } from '../common/StateMessage';
import { CreateButton } from '../ride/CreateButton';
import { RouteMap } from '../ride/RouteMap';
import { MatchList } from './MatchList';
import { SearchSummary } from './SearchSummary';

const NO_SEARCH: StateMessageProps = {
  icon: 'map-marker-path',
  title: 'Create or search a ride',
  message: 'Take a spare seat in a cab that goes your way, or share your own.',
};
const PASSED_SEARCH: StateMessageProps = {
  icon: 'clock-alert-outline',
  title: 'That time has passed',
  message: 'Search again with a new time to see rides.',
};

/** The last search and what it finds. */
export function RideFinder(): ReactNode {
  const navigation = useStack();
  const [search] = useLastSearch();
  const now = useNow();
  if (search === undefined) return null;

  return (
    <>
      <SearchSummary search={search} now={now} />
      {search && Date.parse(search.time) >= now ? (
        <MatchList search={search} />
      ) : (
        <Body>
          <RouteMap pickup={search?.pickup ?? null} destination={search?.destination ?? null} />
          <StateMessage {...(search ? PASSED_SEARCH : NO_SEARCH)}>
            {search && (
              <Button
                label="Search again"
                kind="secondary"
                onPress={() => navigation.navigate('Search')}
              />
            )}
            <CreateButton />
            <OfflineReason deed="create a ride" />
          </StateMessage>
        </Body>
      )}
    </>
  );
}
