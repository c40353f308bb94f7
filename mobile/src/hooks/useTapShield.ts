import { useEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { lastTap } from '../store/lastTap.ts';

const DOUBLE_TAP_MS = 400;
/** How far the second tap of a double tap can stray. */
export const TAP_REACH = 20;

/** Runs `action` unless the press is the second half of a double tap. A keyboard's or screen reader's has no place, and always runs. */
export function tapOnce(event: GestureResponderEvent | undefined, action: () => void): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) {
    const { spot } = lastTap.getState();
    if (spot && Math.abs(x - spot.x) < TAP_REACH && Math.abs(y - spot.y) < TAP_REACH) return;
    lastTap.setState({ spot: { x, y } });
  }
  action();
}

/** The spot to shield. Its time runs from when the tap's result was drawn. */
export function useTapShield() {
  const { spot } = useStore(lastTap);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(
      () => lastTap.setState((now) => (now.spot === spot ? { spot: null } : now)),
      DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timer);
  }, [spot]);
  return spot;
}
