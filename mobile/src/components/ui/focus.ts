import { AccessibilityInfo, type View } from 'react-native';

/** Sends a screen reader to a view. */
export const moveFocusTo = (view: View): void => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
