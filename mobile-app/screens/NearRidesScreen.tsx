import { isolated, MINUTE, NEAR, nearRadiusOf, spanInWords } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { Hint } from '../components/common/Field';
import { Loaded } from '../components/common/Loaded';
import { InnerScreen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { RideList } from '../components/ride/RideList';
import { matchTags } from '../components/ride/tags';
import { useRidesFor } from '../hooks/useRides';
import { useTripTime } from '../hooks/useTripTime';
import type { ScreenProps } from '../navigation/routes';
import { formatDistance } from '../utils/format';

export function NearRidesScreen({ route }: ScreenProps<'NearRides'>): ReactNode {
  const { search, withMatches } = route.params;
  const { rides, withDriver, near, query } = useRidesFor(search);
  const { time } = useTripTime(search.time, search.timeZone);
  const reach = `Within ${spanInWords(NEAR.minutesApart * MINUTE)} of ${time} and ${formatDistance(nearRadiusOf(search))} of ${isolated(search.destination.label)}`;
  return (
    <InnerScreen title="More rides this way">
      <Loaded query={query}>
        {() => (
          <RideList
            rows={withMatches ? [...rides, ...withDriver, ...near] : near}
            tagsOf={(ride) => matchTags(ride, search)}
            seats={search.seats}
            query={query}
            header={<Hint>{reach}</Hint>}
            empty={
              <StateMessage
                icon="car-search-outline"
                title="No other rides now"
                message="Go back to post your own, or to be told of new ones."
              />
            }
          />
        )}
      </Loaded>
    </InnerScreen>
  );
}
