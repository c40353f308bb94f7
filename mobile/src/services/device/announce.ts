import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** On a phone a screen reader says nothing of a role of alert or status. In a browser it is the other way round. */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);

/** A haptic tap and a spoken line, for an answer that has just been marked. */
export function announceMark(right: boolean, text: string): void {
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(right ? Success : Failure);
  announce(text);
}
