import { formatMoney, freeSeats, isWaiting, shareOf, whyNot, type Ride } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActor } from '../../context/SessionContext';
import { layout } from '../../design-system/layout';
import { space } from '../../design-system/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Hint } from '../common/Field';
import { Text } from '../common/Text';
import { occupantsOf } from '../ride/seating';
import { SeatPlan } from '../ride/SeatPlan';

export function SeatCard({
  ride,
  onChangeSeats,
}: {
  ride: Ride;
  onChangeSeats(): void;
}): ReactNode {
  const actor = useActor();
  const isOnline = useIsOnline();
  const mayChange = whyNot('party', ride, actor.profile, useNow()) === null;
  const { fare, seatsTaken, capacity } = ride;
  // Its passengers have all deleted their accounts.
  if (seatsTaken === 0) return null;

  return (
    <View style={[layout.card, layout.tightStack]}>
      <View style={layout.row}>
        <Text
          variant="heading"
          aria-live="polite"
          style={layout.fill}
        >{`${seatsTaken}/${capacity} seats`}</Text>
        {mayChange ? (
          <Button
            kind="quiet"
            label="Change seats"
            disabled={!isOnline}
            style={styles.inCorner}
            onPress={onChangeSeats}
          />
        ) : (
          isWaiting(ride.status) && <Hint>{`${freeSeats(ride) || 'None'} free`}</Hint>
        )}
      </View>
      <SeatPlan
        car={ride}
        occupants={occupantsOf(ride, actor.id)}
        hasDriver={ride.driver !== null || ride.status === 'driver_assigned'}
        height={128}
      />
      {fare && (
        <View style={styles.fare}>
          <Text variant="strong">{`About ${formatMoney(fare)} for the cab`}</Text>
          {isWaiting(ride.status) && seatsTaken < capacity && (
            <Text
              variant="small"
              color="textSoft"
            >{`${formatMoney(shareOf(fare, capacity))} each when full`}</Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inCorner: { marginVertical: -space.md, marginRight: -space.md },
  fare: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
