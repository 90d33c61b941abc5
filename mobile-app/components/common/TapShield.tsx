import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { TOUCH_TARGET } from '../../design-system/tokens';
import { createSignal } from '../../services/signal';

const DOUBLE_TAP_MS = 450;

const lastTap = createSignal<{ x: number; y: number } | null>(null);

/** Where the app lies on the page, which in a wide browser window is not its corner. */
let corner = { x: 0, y: 0 };

export function noteCornerOf(app: View | null): void {
  app?.measure((_left, _top, _width, _height, x, y) => (corner = { x, y }));
}

export function shieldSpotOf({ nativeEvent }: Partial<GestureResponderEvent> = {}): void {
  // A press by keyboard or screen reader has no spot.
  if (nativeEvent?.pageX)
    lastTap.set({ x: nativeEvent.pageX - corner.x, y: nativeEvent.pageY - corner.y });
}

/** Covers the spot of the last tap for a moment, so that a second lands on nothing that came there. */
export function TapShield(): ReactNode {
  const tap = useSyncExternalStore(lastTap.subscribe, lastTap.get);

  // Counted from the drawing, since a slow phone hands over the second tap only after that.
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => lastTap.set(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return tap && <View collapsable={false} style={[styles.shield, { left: tap.x, top: tap.y }]} />;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});
