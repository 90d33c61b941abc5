import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../design-system/layout';
import { useRidesFor } from '../../hooks/useRides';
import type { Search } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { NearRidesRow } from '../ride/NearRidesRow';
import { RideCard } from '../ride/RideCard';
import { matchTags } from '../ride/tags';

const NOT_GIRLS_ONLY = { label: 'Not girls only', tone: 'yellow' } as const;

interface Props {
  search: Search;
  wantedGirlsOnly: boolean;
  onJoin(rideId: string): void;
  onCreate(): void;
  onClose(): void;
}

export function JoinInsteadSheet({
  search,
  wantedGirlsOnly,
  onJoin,
  onCreate,
  onClose,
}: Props): ReactNode {
  const { rides, withDriver, near } = useRidesFor(search);
  const matches = [...rides, ...withDriver];
  const [showsNear, setShowsNear] = useState(matches.length === 0);
  const shown = showsNear ? [...matches, ...near] : matches;
  const [chosenId, setChosenId] = useState(shown[0]?.id);
  const chosen = shown.find(({ id }) => id === chosenId);
  const isOnlyOne = shown.length === 1;

  const buttons = (
    <>
      <Button label="Join instead" disabled={!chosen} onPress={() => chosen && onJoin(chosen.id)} />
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
        {shown.length === 0
          ? 'Those seats have just gone.'
          : `${isOnlyOne ? 'It' : 'Each'} has room for ${search.seats === 1 ? 'you' : `your party of ${search.seats}`}.`}
      </Text>
      <View role="radiogroup" aria-label="Matching rides" style={layout.tightStack}>
        {shown.map((ride) => (
          <RideCard
            key={ride.id}
            ride={ride}
            tags={[
              ...matchTags(ride, search),
              ...(wantedGirlsOnly && !ride.girlsOnly ? [NOT_GIRLS_ONLY] : []),
            ]}
            chosen={ride === chosen}
            onPress={() => setChosenId(ride.id)}
          />
        ))}
      </View>
      {!showsNear && near.length > 0 && (
        <NearRidesRow count={near.length} onPress={() => setShowsNear(true)} />
      )}
    </Sheet>
  );
}
