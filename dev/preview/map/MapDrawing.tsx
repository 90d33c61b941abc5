import type { Point } from '@seatfolk/core';
import { colors, fontFamily } from '@seatfolk/mobile-app/design-system/tokens';
import type { MapProps } from '@seatfolk/mobile-app/device/types';
import { formatDistance } from '@seatfolk/mobile-app/utils/format';
import type { ReactNode } from 'react';
import { labelsIn } from './labels';
import { scaleBar, toPixel, type Viewport } from './viewport';

const GRID = 46;

function gridLines(view: Viewport): string {
  const origin = toPixel(view, { lat: Math.round(view.lat), lon: Math.round(view.lon) });
  const along = (start: number, length: number): number[] =>
    Array.from({ length: Math.ceil(length / GRID) + 2 }, (_, line) => (start % GRID) + line * GRID);
  return [
    ...along(origin.x, view.width).map((x) => `M${x} 0V${view.height}`),
    ...along(origin.y, view.height).map((y) => `M0 ${y}H${view.width}`),
  ].join('');
}

export function MapDrawing({
  view,
  route,
  otherRoutes = [],
}: Pick<MapProps, 'route' | 'otherRoutes'> & { view: Viewport }): ReactNode {
  const at = (point: Point): string => Object.values(toPixel(view, point)).join(' ');
  const start = route.pickup && toPixel(view, route.pickup);
  const end = route.destination && toPixel(view, route.destination);
  const scale = scaleBar(view);
  return (
    <g fontFamily={fontFamily.regular} fontSize={12} fill={colors.textMuted} strokeLinecap="round">
      <path d={gridLines(view)} stroke={colors.mapRoad} opacity={0.6} />
      <path
        d={otherRoutes.map((other) => `M${at(other.pickup)}L${at(other.destination)}`).join('')}
        stroke={colors.mapFaintRoute}
        strokeWidth={2}
      />
      <path
        d={otherRoutes.map((other) => `M${at(other.pickup)}h0`).join('')}
        stroke={colors.mapFaintRoute}
        strokeWidth={10}
      />
      {start && end && (
        <line
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
          stroke={colors.accent}
          strokeWidth={3}
        />
      )}
      {labelsIn(
        view,
        [start, end].filter((pin) => pin !== null),
      ).map(({ x, y, text }, position) => (
        <g key={position}>
          <circle cx={x} cy={y} r={1.5} />
          <text
            x={x}
            y={y - 6}
            textAnchor="middle"
            stroke={colors.mapLand}
            strokeWidth={3}
            paintOrder="stroke"
          >
            {text}
          </text>
        </g>
      ))}
      {start && (
        <circle
          cx={start.x}
          cy={start.y}
          r={7}
          fill={colors.accent}
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
      {end && (
        <rect
          x={end.x - 7}
          y={end.y - 7}
          width={14}
          height={14}
          rx={2}
          fill={colors.red}
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
      <path
        d={`M12 ${view.height - 14}v4h${scale.pixels}v-4`}
        fill="none"
        stroke={colors.textMuted}
      />
      <text x={16} y={view.height - 15}>
        {formatDistance(scale.meters)}
      </text>
    </g>
  );
}
