import type { ReactNode } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { colors, fontFamily } from '../../design-system/tokens';
import type { Occupant } from './seating';

const FIGURE = 'M17 8a3.6 3.6 0 1 0 .01 0ZM10 23v-1.5c0-2.6 3.6-4 7-4s7 1.4 7 4V23Z';
const WHEEL =
  'M17 8a7.5 7.5 0 1 0 .01 0ZM17 13.7a1.8 1.8 0 1 0 .01 0ZM9.7 14.5l5.5.7M24.3 14.5l-5.5.7M17 17.3V23';

export type SeatUse = Occupant | 'free' | 'driverWanted' | 'driverAssigned';

function fillOf(use: SeatUse): string | undefined {
  if (typeof use === 'object') return use.isYours ? colors.accentFill : colors.textSoft;
  return use === 'driverAssigned' ? colors.green : undefined;
}

function Emblem({ use }: { use: SeatUse }): ReactNode {
  if (use === 'free') return null;
  if (typeof use === 'string') {
    return (
      <Path
        d={WHEEL}
        fill="none"
        strokeWidth={1.6}
        stroke={use === 'driverWanted' ? colors.textMuted : colors.textOnLight}
      />
    );
  }
  const ink = use.isYours ? colors.text : colors.textOnLight;
  if (!use.label) return <Path d={FIGURE} fill={ink} />;
  return (
    <Text x={17} y={20} textAnchor="middle" fontFamily={fontFamily.bold} fontSize={13} fill={ink}>
      {use.label}
    </Text>
  );
}

/** A cushion with its backrest, facing left. */
export function Seat({ x, y, use }: { x: number; y: number; use: SeatUse }): ReactNode {
  const fill = fillOf(use);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        width={34}
        height={31}
        rx={8}
        fill={fill ?? 'none'}
        stroke={fill ?? colors.textMuted}
        strokeWidth={1.2}
        strokeDasharray={use === 'free' ? '3 3' : undefined}
      />
      <Rect x={36.5} y={2.5} width={4.5} height={26} rx={2.25} fill={fill ?? colors.textDisabled} />
      <Emblem use={use} />
    </G>
  );
}
