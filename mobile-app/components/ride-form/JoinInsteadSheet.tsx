import type { Match, SearchQuery } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../design-system/layout';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { matchTags } from '../ride/tags';
import { RideCard } from '../ride/RideCard';

const MOST_SHOWN = 5;
const NOT_GIRLS_ONLY = { label: 'Not girls only', tone: 'yellow' } as const;

interface Props {
  /** Best first. */
  matches: Match[];
  search: SearchQuery;
  wantedGirlsOnly: boolean;
  onJoin(rideId: string): void;
  onCreate(): void;
  onClose(): void;
}

export function JoinInsteadSheet({
  matches,
  search,
  wantedGirlsOnly,
  onJoin,
  onCreate,
  onClose,
}: Props): ReactNode {
  const now = useNow();
  const [chosenId, setChosenId] = useState(matches[0]?.id ?? '');
  const isOnlyOne = matches.length === 1;
  const buttons = (
    <>
      <Button label="Join instead" onPress={() => onJoin(chosenId)} />
      <Button label="Create my own ride" kind="secondary" onPress={onCreate} />
    </>
  );
  return (
    <Sheet
      title={`${isOnlyOne ? 'A ride is' : 'Rides are'} already going your way`}
      buttons={buttons}
      onClose={onClose}
    >
      <Text color="textSoft">
        {isOnlyOne ? 'It' : 'Each'} has room for{' '}
        {search.seats === 1 ? 'you' : `your party of ${search.seats}`}.
      </Text>
      <View role="radiogroup" aria-label="Matching rides" style={layout.tightStack}>
        {matches.slice(0, MOST_SHOWN).map((match) => (
          <RideCard
            key={match.id}
            ride={match}
            tags={[
              ...matchTags(match, search),
              ...(wantedGirlsOnly && !match.girlsOnly ? [NOT_GIRLS_ONLY] : []),
            ]}
            now={now}
            chosen={match.id === chosenId}
            onPress={() => setChosenId(match.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
