import { capacityOf, CAR_SIZES, type Car, type CarSize } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { colors, radius, space } from '../../design-system/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { Occupant } from '../ride/seating';
import { SeatPlan } from '../ride/SeatPlan';

interface Props {
  chosen: Car;
  occupants: Occupant[];
  hasDriver: boolean;
  locked: boolean;
  onChange(carSize: CarSize): void;
}

export function CarCards({ chosen, occupants, hasDriver, locked, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Car" style={styles.cards}>
      {CAR_SIZES.map((carSize) => {
        const car = { carSize, needsDriver: chosen.needsDriver };
        const isChosen = carSize === chosen.carSize;
        const room = car.needsDriver
          ? `Driver + ${capacityOf(car)} passengers`
          : `Room for ${capacityOf(car)} people`;
        return (
          <Touchable
            key={carSize}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${carSize}-seater, ${room}`}
            disabled={locked}
            onPress={() => onChange(carSize)}
            style={[styles.card, isChosen ? styles.chosen : locked && styles.unavailable]}
          >
            <SeatPlan car={car} occupants={occupants} hasDriver={hasDriver} height={82} />
            <View style={[layout.centred, styles.name]}>
              <Text variant="strong">{carSize}-seater</Text>
              {isChosen && <Icon name="check-circle" size={16} color={colors.accent} />}
            </View>
            <Text centred variant="small" color="textMuted">
              {room}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: space.sm },
  card: {
    flex: 1,
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  unavailable: { opacity: 0.5 },
  name: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
});
