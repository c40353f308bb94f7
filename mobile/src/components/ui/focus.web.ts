import type { View } from 'react-native';

/** Sends the keyboard, and a screen reader with it, to a view. */
export function moveFocusTo(view: View): void {
  if (view instanceof HTMLElement) view.focus({ preventScroll: true });
}
