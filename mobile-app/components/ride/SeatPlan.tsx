import { capacityOf, type Car } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../design-system/tokens';
import { Seat, type SeatUse } from './Seat';
import type { Occupant } from './seating';

const CAR_WIDTH = 132;
const CAR_LENGTH = { 5: 194, 7: 244 };

// Rows of 2, 3 and 2, from the driver's seat back.
// prettier-ignore
const SEATS = [
  [71, 25], [71, 76],
  [122, 17], [122, 50.5], [122, 84],
  [173, 25], [173, 76],
] as const;

const WINDSCREEN = 'M61 18Q44 66 61 114L43 108Q31 66 43 24Z';

function body(length: number): string {
  return `M48 6H${length - 30}q29 0 29 30V96q0 30-29 30H48Q1 126 1 84V48Q1 6 48 6Z`;
}

function wheels(length: number): string {
  return [35, length - 55].map((x) => `M${x} 5h22M${x} 127h22`).join('');
}

interface Props {
  car: Car;
  occupants: Occupant[];
  hasDriver?: boolean;
  height: number;
}

/** The car from above. It shows counts: nobody picks a seat. */
export function SeatPlan({ car, occupants, hasDriver, height }: Props): ReactNode {
  const length = CAR_LENGTH[car.carSize];
  const capacity = capacityOf(car);
  const driver: SeatUse[] = car.needsDriver ? [hasDriver ? 'driverAssigned' : 'driverWanted'] : [];
  const uses = [...driver, ...occupants];
  return (
    <View
      accessible
      role="img"
      aria-label={`${Math.min(occupants.length, capacity)} of ${capacity} seats taken`}
    >
      <Svg
        width="100%"
        height={height}
        viewBox={`${(length - CAR_LENGTH[7]) / 2} 0 ${CAR_LENGTH[7]} ${CAR_WIDTH}`}
      >
        <Path d={wheels(length)} stroke={colors.tyre} strokeWidth={9} strokeLinecap="round" />
        <Path d={body(length)} fill={colors.inset} stroke={colors.textDisabled} strokeWidth={1.6} />
        <Path d={WINDSCREEN} fill={colors.chip} />
        {SEATS.slice(0, car.carSize).map(([x, y], seat) => (
          <Seat key={seat} x={x} y={y} use={uses[seat] ?? 'free'} />
        ))}
      </Svg>
    </View>
  );
}
