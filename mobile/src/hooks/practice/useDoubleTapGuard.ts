import { useRef } from 'react';

export const DOUBLE_TAP_MS = 400;

/** Keeps the second half of a double tap from skipping a question. Doing anything else ends the wait. */
export function useDoubleTapGuard() {
  const lastTap = useRef(-Infinity);
  return {
    once(action: () => void) {
      if (performance.now() - lastTap.current < DOUBLE_TAP_MS) return;
      lastTap.current = performance.now();
      action();
    },
    reset() {
      lastTap.current = -Infinity;
    },
  };
}
