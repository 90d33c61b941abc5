import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { TOUCH_TARGET } from '../../design-system/tokens';
import { createSignal } from '../../services/signal';

const DOUBLE_TAP_MS = 450;

const lastTap = createSignal<{ x: number; y: number } | null>(null);

export function shieldSpotOf({ nativeEvent }: Partial<GestureResponderEvent> = {}): void {
  // A press by keyboard or screen reader has no spot.
  if (nativeEvent?.pageX) lastTap.set({ x: nativeEvent.pageX, y: nativeEvent.pageY });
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

  return (
    tap && (
      <View
        testID="tap-shield"
        collapsable={false}
        style={[styles.shield, { left: tap.x, top: tap.y }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});
