import { IconButton } from '@seatfolk/mobile-app/components/common/IconButton';
import { colors, radius, space } from '@seatfolk/mobile-app/design-system/tokens';
import type { MapProps } from '@seatfolk/mobile-app/device/types';
import { useRef, useState, type MouseEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapDrawing } from './MapDrawing';
import { fitting, panned, toPoint, zoomed, type Pixel, type Size, type Viewport } from './viewport';

const TAP_SLOP = 5;

function pixelOf(event: MouseEvent): Pixel {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function Canvas({ start, onPress, route, otherRoutes }: MapProps & { start: Viewport }): ReactNode {
  const [moved, setView] = useState(start);
  const view = { ...moved, width: start.width, height: start.height };
  const drag = useRef<{ from: Pixel; view: Viewport; hasMoved: boolean } | null>(null);

  return (
    <>
      <svg
        role="img"
        aria-label="Map"
        width={view.width}
        height={view.height}
        style={{
          cursor: onPress ? 'crosshair' : 'grab',
          touchAction: onPress ? 'none' : 'pan-y',
          userSelect: 'none',
        }}
        onPointerDown={(event) => {
          event.currentTarget.setPointerCapture(event.pointerId);
          drag.current = { from: pixelOf(event), view, hasMoved: false };
        }}
        onPointerMove={(event) => {
          if (!drag.current) return;
          const { x, y } = pixelOf(event);
          const by = { x: x - drag.current.from.x, y: y - drag.current.from.y };
          drag.current.hasMoved ||= Math.hypot(by.x, by.y) > TAP_SLOP;
          if (drag.current.hasMoved) setView(panned(drag.current.view, by));
        }}
        onPointerUp={(event) =>
          drag.current?.hasMoved === false && onPress?.(toPoint(view, pixelOf(event)))
        }
        onLostPointerCapture={() => (drag.current = null)}
        onDoubleClick={(event) => setView(zoomed(view, event.shiftKey ? 0.5 : 2, pixelOf(event)))}
        // In a scrolling page the wheel belongs to the page.
        onWheel={(event) =>
          onPress && setView(zoomed(view, 2 ** (-event.deltaY / 300), pixelOf(event)))
        }
      >
        <MapDrawing view={view} route={route} otherRoutes={otherRoutes} />
      </svg>
      {onPress && (
        <View style={styles.zoom}>
          <IconButton icon="plus" label="Zoom in" onPress={() => setView(zoomed(view, 2))} />
          <IconButton icon="minus" label="Zoom out" onPress={() => setView(zoomed(view, 0.5))} />
        </View>
      )}
    </>
  );
}

/** A map with no tiles: the route, the bundled places' names and a scale. */
export function StandInMap(props: MapProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const start = size && fitting(props.region, size);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that is covered by another measures zero.
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && height > 0 && setSize({ width, height })}
    >
      {start && <Canvas key={Object.values(props.region).join()} start={start} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
});
